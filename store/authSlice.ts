import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface AuthState {
  userId: string | null;
  /** Whether the server, rather than the user, ended the last sign-in. */
  wasRevoked: boolean;
  wasAccountDeleted?: boolean;
}

const initialState: AuthState = { userId: null, wasRevoked: false };

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<string>) => ({
      userId: action.payload,
      wasRevoked: false,
    }),
    signedOut: () => initialState,
    accessRevoked: () => ({ userId: null, wasRevoked: true }),
    accountDeleted: (state) => ({ ...state, wasAccountDeleted: true }),
  },
});

export const { signedIn, signedOut, accessRevoked, accountDeleted } = authSlice.actions;
