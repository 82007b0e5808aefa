import {
  importOptionsSchema,
  type ImportResource,
} from '@dueback/domain/api/imports';

import {requireUploadedFile} from '../../http/requestBody';
import {defineRoute, type Route} from '../../http/route';
import {importFile} from './importService';

function defineImportRoute(resource: ImportResource): Route {
  return defineRoute({
    method: 'post',
    path: `/imports/${resource}`,
    access: 'admin',
    acceptsFile: true,
    bodySchema: importOptionsSchema,
    handle: ({context, request, body}) =>
      importFile(context, {
        ...body,
        resource,
        content: requireUploadedFile(request).buffer,
      }),
  });
}

export const importRoutes: Route[] = [
  defineImportRoute('items'),
  defineImportRoute('customers'),
];
