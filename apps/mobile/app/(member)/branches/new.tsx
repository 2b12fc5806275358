import { BranchForm } from '../../../src/components/branches/BranchForm';
import { withPermission } from '../../../src/components/navigation/withPermission';

export default withPermission('branches.manage', BranchForm);
