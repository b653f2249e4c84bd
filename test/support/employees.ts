import type {Shop} from '../../dev/node-phone/shop';

export async function findEmployee(
  {owner, storeId}: Shop,
  displayName: string,
) {
  const {employees} = await owner.runtime.callFunction('listEmployees', {
    storeId,
  });
  return employees.find(employee => employee.displayName === displayName);
}

export async function deactivateEmployee(
  {owner, storeId}: Shop,
  userId: string,
) {
  await owner.runtime.callFunction('setEmployeeActive', {
    storeId,
    userId,
    active: false,
  });
}
