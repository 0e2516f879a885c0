import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildBank } from "@/test/factories";
import { mockApi } from "@/test/mockApi";

import { refreshQuestionBank } from "./questionBankStorage";

it("returns a downloaded bank that cannot be stored", async () => {
  mockApi.onGet("/quizzes").reply(200, buildBank());
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  expect(await refreshQuestionBank(undefined)).toMatchObject(buildBank());
});
