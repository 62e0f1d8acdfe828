export default ({ say, link }) => ({
  text: say('links.preApprovals'),
  links: [link('preApprovals', 'pre-approvals')],
});
