export default {
  welcome: {
    headline: "Swipe. Compare.\nTalk it over.",
    message: "Ten quick cards show where you two agree, and what’s worth a conversation.",
    continueWithEmail: "Continue with e-mail",
    legal:
      "By continuing you accept the <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.",
  },
  email: {
    title: "What’s your e-mail?",
    message:
      "We’ll send you a code, so there’s no password to remember. Your partner never sees this address.",
    label: "E-mail address",
    placeholder: "you@example.com",
    invalid: "Enter an address like you@example.com.",
    submit: "Send my code",
  },
  code: {
    title: "Check your e-mail",
    beforeEmail: "We sent a six-digit code to",
    afterEmail: "It works for 10 minutes.",
    label: "Six-digit code",
    submit: "Sign in",
    tryAgain: "Try again",
    resend: "Send a new code",
    resendIn: "Send a new code in {{time}}",
    resent: "A new code is on its way.",
  },
  disclaimer: {
    title: "Before you start",
    purpose: {
      title: "For fun and reflection",
      body: "Twosay starts conversations. It isn’t therapy, counselling or medical care.",
    },
    scores: {
      title: "No answer is wrong",
      body: "A score is never a verdict on you or your relationship.",
    },
    support: {
      title: "In hard times, talk to someone",
      body: "If you feel unsafe or overwhelmed, please reach out to a professional or a helpline.",
    },
    getHelp: "Get help",
    ageConfirmation: "I am 18 or older",
    accept: "I understand",
  },
  leave: {
    title: "Leave set-up?",
    message: "You’re signed in as {{email}}.",
    signOut: "Use another address",
    deletionHint:
      "Twosay is for people aged 18 or older. If you’re younger, or you’ve changed your mind, delete the account and we’ll erase your address.",
    deleteAccount: "Delete this account",
  },
  displayName: {
    title: "What should we call you?",
    message: "Your partner sees this name. You can change it later.",
    label: "Your name",
  },
};
