import { useSelector } from "react-redux";

import type { AppState } from "@/store/appStore";

export const useAppSelector = useSelector.withTypes<AppState>();
