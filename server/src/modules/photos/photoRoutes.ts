import {requireUploadedFile} from '../../http/requestBody';
import {defineRoute, type Route} from '../../http/route';
import {updateItem} from '../items/itemService';
import {requirePhotoContent, setItemPhoto} from './photoService';

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'public, max-age=31536000, immutable',
  // Overrides helmet's same-origin default, so that a storefront can embed the photo.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export const photoRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/items/:id/photo',
    access: 'admin',
    acceptsFile: true,
    handle: ({context, id, request}) =>
      setItemPhoto(context, id, requireUploadedFile(request).buffer),
  }),
  defineRoute({
    method: 'delete',
    path: '/items/:id/photo',
    access: 'admin',
    handle: ({context, id}) => updateItem(context, id, {photoUrl: null}),
  }),
  defineRoute({
    method: 'get',
    path: '/photos/:id',
    access: 'public',
    async handle({context, id, response}) {
      const content = await requirePhotoContent(context, id);
      response.set(PHOTO_HEADERS).send(content);
    },
  }),
];
