import { getErrorCode } from "./errors";

const DEFAULT_MESSAGE = "Something went wrong. Try again.";
const SIGN_IN_FAILED = "Sign-in failed, try again.";
const SESSION_EXPIRED = "Your session has ended. Sign in again.";
const SERVER_BUSY = "Gridoodle is having trouble right now. Try again in a moment.";
const UNREADABLE_IMAGE = "That file isn't a photo we can open. Try another one.";
const TOO_LARGE = "That photo is too large to upload.";
const IMAGE_GONE = "This image is no longer available.";

const MESSAGES: Record<string, string> = {
  network: "Can't reach Gridoodle. Check your connection and try again.",
  internal_error: SERVER_BUSY,
  database_unavailable: SERVER_BUSY,
  storage_unavailable: SERVER_BUSY,
  temporarily_unavailable: SERVER_BUSY,
  invalid_request: "Gridoodle couldn't accept that. Check it and try again.",
  id_conflict: "This was already saved somewhere else.",
  local_write_failed: "This change isn't saved on your phone yet. Free up some space, and don't close Gridoodle.",

  sign_in_failed: SIGN_IN_FAILED,
  google_unavailable: SIGN_IN_FAILED,
  invalid_token: SESSION_EXPIRED,
  token_expired: SESSION_EXPIRED,
  invalid_refresh_token: SESSION_EXPIRED,
  account_deleted: "This account has been deleted.",

  album_not_found: "This album was deleted, or you're no longer in it.",
  album_full: "Album is full (16 photos).",
  album_read_only: "This album is archived. Get Premium to edit it again.",
  owner_required: "Only the album's owner can do that.",
  invalid_title: "Use a title of 1 to 40 characters.",
  invalid_invite: "This invite is no longer valid.",
  too_many_invite_attempts: "Too many wrong codes. Try again in an hour.",
  invalid_link: "This doodle link is no longer valid.",

  photo_not_found: "This photo was removed, or is no longer shared with you.",
  foreign_photo: "Only the album's owner or whoever added this photo can do that.",
  cell_out_of_range: "The grid changed before the photos could be swapped.",
  originals_purged: "This album is archived, so it no longer keeps full-size photos.",
  draft_photo: "Keep this photo in an album first.",
  unreadable_image: UNREADABLE_IMAGE,
  unsupported_image: UNREADABLE_IMAGE,
  corrupt_image: "That photo is damaged. Try another one.",
  image_too_large: TOO_LARGE,
  request_too_large: TOO_LARGE,
  missing_file: "This image's file is no longer on your phone.",
  image_unavailable: IMAGE_GONE,
  object_not_found: IMAGE_GONE,
  asset_missing: "That photo is no longer in your library.",
  cloud_download_failed: "Couldn't download this photo from iCloud. Check your connection.",

  foreign_doodle: "You can only change your own doodles.",
  doodle_not_found: "This doodle no longer exists.",
  doodle_type_changed: "This doodle can't be changed that way.",
  doodle_too_large: "This doodle is too large to save.",
  invalid_message: "This doodle couldn't be saved.",
  too_many_doodles: "This photo has no room for more doodles.",

  export_too_large: "This export is too large to save to the album.",
  poster_not_found: "This poster is no longer available.",
  stale_poster_revision: "This poster has changed. Open it again.",
  invalid_poster_size: "This poster couldn't be saved.",

  premium_required: "This needs Premium.",
  ai_limit_reached: "Monthly AI limit reached.",
  ai_job_not_found: "The AI doodle didn't finish. Try again.",
  ai_job_failed: "That doodle didn't work out. It wasn't counted.",
  ai_job_pending: "This doodle is taking longer than usual.",
  purchases_unavailable: "Premium can't be bought yet. You haven't been charged.",
  purchase_refused: "The purchase didn't go through. You're still on the free plan.",
  receipt_already_used: "This purchase belongs to another account.",
};

/** The one source of the text that users see for a failure. Also takes a plain `{ code }`, such as a refused operation. */
export function getErrorMessage(error: unknown): string {
  const code = hasPlainCode(error) ? error.code : getErrorCode(error);
  return (Object.hasOwn(MESSAGES, code) && MESSAGES[code]) || DEFAULT_MESSAGE;
}

function hasPlainCode(value: unknown): value is { code: string } {
  return typeof value === "object" && value !== null && !(value instanceof Error) && "code" in value;
}
