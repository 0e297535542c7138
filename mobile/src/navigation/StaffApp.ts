export { default as StaffApp } from './StaffNavigator';
