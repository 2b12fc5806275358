import { FormBuilder } from '../../../../src/components/feedback/builder/FormBuilder';
import { withPermission } from '../../../../src/components/navigation/withPermission';

export default withPermission('forms.manage', FormBuilder);
