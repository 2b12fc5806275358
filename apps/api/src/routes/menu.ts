import {
  categoryOrderInput,
  createProductInput,
  deleteCategoryQuery,
  idParams,
  menuCategoryFields,
  menuCategorySchema,
  menuQuery,
  menuSchema,
  noContent,
  pageOf,
  pageQuery,
  productSchema,
  productsQuery,
  soldOutInput,
  updateMenuCategoryInput,
  updateProductInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import {
  createCategory,
  deleteCategory,
  reorderCategories,
  updateCategory,
} from '../services/menu/categories';
import { createProduct, deleteProduct, updateProduct } from '../services/menu/products';
import {
  listCategories,
  listProducts,
  pageCategories,
  readCategory,
  readMenu,
  readProduct,
} from '../services/menu/read';
import { setSoldOut } from '../services/menu/sold-out';

function categoryRoutes(api: Api, context: Context) {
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
    async handler({ member, params, query }, reply) {
      await deleteCategory(context, member, params.id, query);
      return reply.code(204).send();
    },
  });
}

function productRoutes(api: Api, context: Context) {
  api.get('/menu/products', {
    config: { permission: 'menu.view' },
    schema: {
      summary: 'List products',
      querystring: productsQuery,
      response: { 200: pageOf(productSchema) },
    },
    handler: ({ member, query }) => listProducts(context, member, query),
  });

  api.post('/menu/products', {
    config: { permission: 'menu.manage' },
    schema: { summary: 'Add a product', body: createProductInput, response: { 200: productSchema } },
    handler: ({ member, body }) => createProduct(context, member, body),
  });

  api.get('/menu/products/:id', {
    config: { permission: 'menu.view' },
    schema: { summary: 'Read a product', params: idParams, response: { 200: productSchema } },
    handler: ({ member, params }) => readProduct(context, member, params.id),
  });

  api.patch('/menu/products/:id', {
    config: { permission: 'menu.manage' },
    schema: {
      summary: 'Change a product',
      params: idParams,
      body: updateProductInput,
      response: { 200: productSchema },
    },
    handler: ({ member, params, body }) => updateProduct(context, member, params.id, body),
  });

  api.post('/menu/products/:id/sold-out', {
    config: { permission: 'menu.manage' },
    schema: {
      summary: 'Mark a product as sold out for today at a branch, or as back',
      params: idParams,
      body: soldOutInput,
      response: { 200: productSchema },
    },
    handler: ({ member, params, body }) => setSoldOut(context, member, params.id, body),
  });

  api.delete('/menu/products/:id', {
    config: { permission: 'menu.manage' },
    schema: {
      summary: 'Delete a product; past orders keep it',
      params: idParams,
      response: { 204: noContent },
    },
    async handler({ member, params }, reply) {
      await deleteProduct(context, member, params.id);
      return reply.code(204).send();
    },
  });
}

export function menuRoutes(api: Api, context: Context) {
  api.get('/menu', {
    config: { permission: 'menu.view' },
    schema: { summary: 'Read the whole menu', querystring: menuQuery, response: { 200: menuSchema } },
    handler: ({ member, query }) => readMenu(context, member, query.branchId),
  });
  categoryRoutes(api, context);
  productRoutes(api, context);
}
