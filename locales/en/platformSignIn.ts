export default {
  apple: "Continue with Apple",
  google: "Continue with Google",
};
