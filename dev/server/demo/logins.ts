export const testLogins = {
  staff: { phone: '+919000000001', name: 'Anita Verma' },
  courier: { phone: '+919000000002', name: 'Imran Ali' },
  buyer: { phone: '+919000000003', name: 'Ramesh Yadav' },
} as const;
