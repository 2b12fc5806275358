export async function findUnansweredOrders(): Promise<void> {}
