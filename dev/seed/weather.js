// SLOT(sharing): takes (context)
export async function seedForecast() {}
