import type {Routes} from '../route-definition';

export type EmployeesParamList = {
  Employees: undefined;
};

export const employeesRoutes: Routes<EmployeesParamList> = {};
