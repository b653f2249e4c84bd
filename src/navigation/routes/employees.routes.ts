import type {Employee} from '../../models/member.model';
import {EditEmployeeScreen} from '../../screens/employees/edit-employee.screen';
import {EmployeesScreen} from '../../screens/employees/employees.screen';
import {InviteEmployeeScreen} from '../../screens/employees/invite-employee.screen';
import type {Routes} from '../route-definition';

export type EmployeesParamList = {
  Employees: undefined;
  InviteEmployee: undefined;
  EditEmployee: {employee: Employee};
};

export const employeesRoutes: Routes<EmployeesParamList> = {
  Employees: {
    getScreen: () => EmployeesScreen,
    title: 'employees:title',
    permission: 'owner',
    drawer: {group: 'manage', icon: 'id-card-outline'},
  },
  InviteEmployee: {
    getScreen: () => InviteEmployeeScreen,
    title: 'employees:invite.title',
    permission: 'owner',
  },
  EditEmployee: {
    getScreen: () => EditEmployeeScreen,
    title: 'employees:edit.title',
    permission: 'owner',
  },
};
