import { BusinessForm } from '../../../src/components/business/BusinessForm';
import { withPermission } from '../../../src/components/navigation/withPermission';

export default withPermission('business.manage', BusinessForm);
