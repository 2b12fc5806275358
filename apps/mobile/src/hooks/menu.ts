import type {
  Menu,
  MenuCategory,
  MenuCategoryFields,
  Page,
  Product,
  SoldOutInput,
  UpdateProductInput,
} from '@mohur/contract';
import { api } from '../lib/api/client';
import { queryClient } from '../lib/api/query-client';
import { keepRecord, useAction, useRecord } from './requests';

const categoriesPath = '/menu/categories';
const categoryOrderPath = `${categoriesPath}/order`;
const productPath = (id: string) => `/menu/products/${id}`;

/** Shows a changed product at once, since a long menu takes a moment to read again. */
function keepProduct(product: Product) {
  const withProduct = (menu: Menu): Menu => ({
    categories: menu.categories.map((category) => ({
      ...category,
      products: category.products.map((listed) => (listed.id === product.id ? product : listed)),
    })),
  });
  queryClient.setQueriesData<Menu>({ queryKey: ['/menu'] }, (menu) => menu && withProduct(menu));
  return keepRecord(productPath(product.id), product);
}

/** Without a branch, the products of all the member's branches. */
export const useMenu = (branchId?: string) => useRecord<Menu>('/menu', { params: { branchId } });

export const useCategories = () => useRecord<Page<MenuCategory>>(categoryOrderPath);

export const useCategory = (id: string) => useRecord<MenuCategory>(`${categoriesPath}/${id}`);

export function useSaveCategory(id?: string) {
  return useAction((fields: MenuCategoryFields) =>
    id
      ? api.patch<MenuCategory>(`${categoriesPath}/${id}`, fields)
      : api.post<MenuCategory>(categoriesPath, fields),
  );
}

export function useReorderCategories() {
  async function reorder(categories: MenuCategory[]) {
    const categoryIds = categories.map((category) => category.id);
    keepRecord(categoryOrderPath, await api.post(categoryOrderPath, { categoryIds }));
  }
  return useAction(reorder, { spares: () => categoryOrderPath });
}

/** Products go with the category only if the person was told that it has some. */
export function useDeleteCategory() {
  return useAction(({ id, productCount }: MenuCategory) =>
    api.delete(`${categoriesPath}/${id}`, { withProducts: productCount > 0 }),
  );
}

export const useProduct = (id: string) => useRecord<Product>(productPath(id));

export function useSaveProduct(id?: string) {
  return useAction((fields: UpdateProductInput) =>
    id
      ? api.patch<Product>(productPath(id), fields).then(keepProduct)
      : api.post<Product>('/menu/products', fields),
  );
}

export const useSetSoldOut = (id: string) =>
  useAction((input: SoldOutInput) =>
    api.post<Product>(`${productPath(id)}/sold-out`, input).then(keepProduct),
  );

export const useDeleteProduct = () => useAction((id: string) => api.delete(productPath(id)));
