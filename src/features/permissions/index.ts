export {PermissionExplanation} from './components/PermissionExplanation';
export {usePermission} from './logic/usePermission';
