import { openBrowserAsync } from "expo-web-browser";

import { useErrorToast } from "./useErrorToast";
import { useLanguage } from "./useLanguage";
import { useServices } from "./useServices";

export function useOpenLegalPage(): (page: "terms" | "privacy") => void {
  const { apiUrl } = useServices();
  const language = useLanguage();
  const showErrorToast = useErrorToast();
  return (page) =>
    void openBrowserAsync(`${apiUrl}/${page}?language=${language}`).catch(showErrorToast);
}
