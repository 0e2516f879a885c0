import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
});
