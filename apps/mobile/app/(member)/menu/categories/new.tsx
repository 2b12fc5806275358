import { CategoryForm } from '../../../../src/components/menu/CategoryForm';
import { withPermission } from '../../../../src/components/navigation/withPermission';

export default withPermission('menu.manage', CategoryForm);
