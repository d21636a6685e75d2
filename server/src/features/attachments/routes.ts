import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import type { AttachmentService } from './service';

export function registerAttachmentRoutes(route: Router, attachments: AttachmentService): void {
  route(endpoints.addAttachment, ({ user, query, body }) =>
    attachments.add(user, { ...query, bytes: body }),
  );
  route(endpoints.downloadAttachment, ({ user, params }) =>
    attachments.download(user.id, params.id),
  );
  route(endpoints.deleteAttachment, ({ user, params }) => attachments.remove(user.id, params.id));
}
