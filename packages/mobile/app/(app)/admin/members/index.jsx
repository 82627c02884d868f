export { MemberDirectory as default } from '../../../../src/features/members/components/MemberDirectory';
