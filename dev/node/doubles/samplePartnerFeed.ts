function buildPheProperty(value: number): object {
  return { '@type': 'PropertyValue', propertyID: 'phe_mg', value, unitText: 'mg' };
}

/** The amounts are invented. The second recipe has no amino acids, as in most real feeds. */
export const SAMPLE_PARTNER_FEED = {
  '@context': 'https://schema.org',
  '@graph': [
    {
      '@type': 'Recipe',
      name: 'Sample carrot soup',
      description: 'Sample data with invented amounts, for development only.',
      recipeCategory: 'Main course',
      recipeYield: '4 servings',
      totalTime: 'PT30M',
      recipeIngredient: ['400 g carrots', '1 onion', '1/2 tsp cumin', 'Salt to taste'],
      recipeInstructions: [
        { '@type': 'HowToStep', text: 'Simmer the vegetables until soft.' },
        { '@type': 'HowToStep', text: 'Season and blend.' },
      ],
      nutrition: {
        calories: '90 calories',
        proteinContent: '1.2 g',
        additionalProperty: [buildPheProperty(38)],
      },
    },
    {
      '@type': 'Recipe',
      name: 'Sample poached pears',
      description: 'Sample data with invented amounts, for development only.',
      recipeCategory: 'Dessert',
      recipeYield: 2,
      totalTime: 'PT25M',
      recipeIngredient: ['2 pears', '50 g sugar'],
      recipeInstructions: 'Peel the pears.\nSimmer them in sweetened water for 20 minutes.',
      nutrition: { calories: '190 calories', proteinContent: '0.6 g' },
    },
  ],
};
