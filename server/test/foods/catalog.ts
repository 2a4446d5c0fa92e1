import type { CatalogFood } from '../../../domain/foods/food.ts';
import { findFoodsBy } from '../../src/modules/foods/foods.repository.ts';
import type { TestServer } from '../support/testServer.ts';
import type { TestUser } from '../support/users.ts';

export async function findFood(server: TestServer, foodId: string) {
  const [food] = await findFoodsBy(server.pool, 'id', [foodId]);
  return food;
}

export async function countFoods(server: TestServer, condition = 'true'): Promise<number> {
  const { rows } = await server.pool.query(`SELECT count(*) FROM foods WHERE ${condition}`);
  return rows[0].count;
}

export async function deleteCatalog(server: TestServer) {
  await server.pool.query('DELETE FROM foods; DELETE FROM food_imports');
}

export async function searchNames(user: TestUser, q: string, parameters: object = {}) {
  const { body } = await user.api
    .get('/foods')
    .query({ q, ...parameters })
    .expect(200);
  return body.items.map(({ name }: CatalogFood) => name) as string[];
}
