export {TransparentModal as ModalWindow} from './transparent-modal';
