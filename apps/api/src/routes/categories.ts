import {
  categoryOrderInput,
  deleteCategoryQuery,
  idParams,
  menuCategoryFields,
  menuCategorySchema,
  noContent,
  pageOf,
  pageQuery,
  updateMenuCategoryInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import {
  createCategory,
  deleteCategory,
  reorderCategories,
  updateCategory,
} from '../services/menu/categories';
import { listCategories, pageCategories, readCategory } from '../services/menu/read';

export function categoryRoutes(api: Api, context: Context) {
  api.get('/menu/categories', {
    config: { permission: 'menu.view' },
    schema: {
      summary: "List categories in the menu's order",
      querystring: pageQuery,
      response: { 200: pageOf(menuCategorySchema) },
    },
    handler: ({ member, query }) => pageCategories(context, member, query),
  });

  api.post('/menu/categories', {
    config: { permission: 'menu.manage' },
    schema: { summary: 'Add a category', body: menuCategoryFields, response: { 200: menuCategorySchema } },
    handler: ({ member, body }) => createCategory(context, member, body),
  });

  api.get('/menu/categories/order', {
    config: { permission: 'menu.view' },
    schema: {
      summary: 'Read every category at once, in order',
      response: { 200: pageOf(menuCategorySchema) },
    },
    handler: ({ member }) => listCategories(context.database, member),
  });

  api.post('/menu/categories/order', {
    config: { permission: 'menu.manage' },
    schema: {
      summary: 'Put the categories in order',
      body: categoryOrderInput,
      response: { 200: pageOf(menuCategorySchema) },
    },
    handler: ({ member, body }) => reorderCategories(context, member, body.categoryIds),
  });

  api.get('/menu/categories/:id', {
    config: { permission: 'menu.view' },
    schema: { summary: 'Read a category', params: idParams, response: { 200: menuCategorySchema } },
    handler: ({ member, params }) => readCategory(context.database, member, params.id),
  });

  api.patch('/menu/categories/:id', {
    config: { permission: 'menu.manage' },
    schema: {
      summary: 'Change a category',
      params: idParams,
      body: updateMenuCategoryInput,
      response: { 200: menuCategorySchema },
    },
    handler: ({ member, params, body }) => updateCategory(context, member, params.id, body),
  });

  api.delete('/menu/categories/:id', {
    config: { permission: 'menu.manage' },
    schema: {
      summary: 'Delete a category',
      params: idParams,
      querystring: deleteCategoryQuery,
      response: { 204: noContent },
    },
    handler: async ({ member, params, query }, reply) => {
      await deleteCategory(context, member, params.id, query);
      return reply.code(204).send();
    },
  });
}
