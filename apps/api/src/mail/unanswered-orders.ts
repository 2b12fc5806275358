interface UnansweredOrders {
  branchName: string;
  numbers: string;
}

export const unansweredOrdersMail = {
  en: ({ branchName, numbers }: UnansweredOrders) => ({
    subject: `Online orders are waiting at ${branchName}`,
    text: `Nobody at ${branchName} has answered these online orders for five minutes or more: ${numbers}.

Open Orders in Mohur Business to start or cancel them. If the branch is too busy, pause online orders there.

A locked phone doesn't ring for new orders, so keep the Orders tab open at the counter.

You get this mail at most once an hour for each branch.`,
  }),
  az: ({ branchName, numbers }: UnansweredOrders) => ({
    subject: `${branchName} filialında onlayn sifarişlər gözləyir`,
    text: `${branchName} filialında bu onlayn sifarişlər ən azı beş dəqiqədir cavabsız qalıb: ${numbers}.

Hazırlamağa başlamaq və ya ləğv etmək üçün Mohur Business-də Sifarişlər bölməsini açın. Filial çatdırmırsa, onlayn sifarişlərə orada fasilə verin.

Kilidli telefon yeni sifariş üçün səs vermir, ona görə kassada Sifarişlər bölməsini açıq saxlayın.

Bu məktub hər filial üçün saatda ən çox bir dəfə göndərilir.`,
  }),
};
