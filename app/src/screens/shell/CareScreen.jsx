import Hub from './Hub';

const CareScreen = () => <Hub name="Care" slot="care" groups={['getCare', 'myCare']} />;

export default CareScreen;
