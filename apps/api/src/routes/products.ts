import {
  createProductInput,
  idParams,
  noContent,
  pageOf,
  productSchema,
  productsQuery,
  soldOutInput,
  updateProductInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { createProduct, deleteProduct, updateProduct } from '../services/menu/products';
import { listProducts, readProduct } from '../services/menu/read';
import { setSoldOut } from '../services/menu/sold-out';

export function productRoutes(api: Api, context: Context) {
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
    handler: async ({ member, params }, reply) => {
      await deleteProduct(context, member, params.id);
      return reply.code(204).send();
    },
  });
}
