export default {
  title: "Get help",
  headline: "You don’t have to handle it alone",
  message: "If you feel unsafe or overwhelmed, these people are there to listen and help.",
  disclaimerTitle: "About Twosay",
  localEmergency: "In immediate danger, call your local emergency number.",
  purposes: {
    emergency: "Emergency",
    emergencyOrCrisis: "Emergency or crisis",
    crisis: "Crisis and suicide support",
    domesticAbuse: "Domestic abuse support",
    socialSupport: "Social support and abuse",
    directory: "Helplines worldwide",
  },
  call: "{{purpose}}: call {{contact}}",
  open: "{{purpose}}: open {{contact}}",
  callFailed: "This device can’t make the call. Dial {{contact}} from a phone.",
  openFailed: "We couldn’t open the page. Visit {{contact}} in your browser.",
};
