import Hub from './Hub';

const InsuranceScreen = () => <Hub name="Insurance" slot="insurance" groups={['money', 'cover']} />;

export default InsuranceScreen;
