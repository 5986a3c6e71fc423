import { postLostPermissionNotice } from './lostPermissionNotice';
import type { NoticeContext } from './noticeContext';
import { postTapToStartNotice } from './tapToStartNotice';

/** The local notifications that speak for the recorder while no screen can. */
export async function postRecordingNotices(context: NoticeContext): Promise<void> {
  await postLostPermissionNotice(context);
  await postTapToStartNotice(context);
}
