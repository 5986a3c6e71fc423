import type {
  BlockList,
  Credentials,
  FriendsBoard,
  Invite,
  League,
  PhotoReply,
  PresenceStatus,
  Profile,
  ProfilePatch,
  RankChange,
  Redemption,
  ReportRequest,
  SignUp,
  TripSummary,
} from '@driving-tracker/contract';

/** Every call rejects with an `ApiError`. */
export interface Api {
  /** POST /accounts */
  signUp: (request: SignUp) => Promise<Credentials>;
  /** DELETE /account */
  deleteAccount: () => Promise<void>;
  /** GET /me */
  profile: () => Promise<Profile>;
  /** PATCH /me */
  updateProfile: (patch: ProfilePatch) => Promise<Profile>;
  /** POST /me/photo, with the JPEG as the body */
  uploadPhoto: (jpeg: Uint8Array<ArrayBuffer>) => Promise<PhotoReply>;
  /** DELETE /me/photo */
  removePhoto: () => Promise<void>;
  /** POST /trips/summary */
  sendSummary: (summary: TripSummary) => Promise<RankChange>;
  /** DELETE /trips/summary/:tripId */
  withdrawSummary: (tripId: string) => Promise<void>;
  /** GET /league */
  league: () => Promise<League>;
  /** GET /friends */
  friends: () => Promise<FriendsBoard>;
  /** DELETE /friends/:userId */
  removeFriend: (userId: string) => Promise<void>;
  /** POST /presence */
  sendPresence: (status: PresenceStatus) => Promise<void>;
  /** POST /invites */
  createInvite: () => Promise<Invite>;
  /** POST /invites/:code/redeem */
  redeemInvite: (code: string) => Promise<Redemption>;
  /** GET /blocks */
  blocks: () => Promise<BlockList>;
  /** POST /blocks */
  block: (blockedId: string) => Promise<void>;
  /** DELETE /blocks/:blockedId */
  unblock: (blockedId: string) => Promise<void>;
  /** POST /reports */
  report: (report: ReportRequest) => Promise<void>;
}
