export const limitErrors = {
  too_many_campaigns: {
    status: 409,
    message: "A business can have at most {{limit}} campaigns that haven't ended.",
  },
  too_many_forms: { status: 409, message: 'A business can have at most {{limit}} feedback forms.' },
  too_many_groups: { status: 409, message: 'A business can have at most {{limit}} customer groups.' },
  too_many_images: { status: 409, message: 'A business can keep at most {{limit}} pictures.' },
  too_many_members: { status: 409, message: 'A team can have at most {{limit}} people.' },
  too_many_programs: { status: 409, message: 'A business can have at most {{limit}} programmes.' },
};

export const businessLimits = {
  campaigns: 500,
  forms: 500,
  groups: 500,
  images: 20_000,
  members: 5000,
  programs: 500,
};
