import { GroupForm } from '../../../src/components/groups/GroupForm';
import { withPermission } from '../../../src/components/navigation/withPermission';

export default withPermission('groups.manage', GroupForm);
