// SLOT(account): takes (context, records)
export async function seedCommunityTimes() {}
