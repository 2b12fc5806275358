export async function mailUnansweredOrders(): Promise<void> {}
