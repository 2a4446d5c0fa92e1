/** The FDC id or BLS code, then the amounts per 100 g in the order of `NUTRIENT_KEYS`. */
export const EXPECTED_AMOUNTS = [
  ['171688', 52, 0.26, 6, 13, 6, 12, 1, 12, 1], // Apples, raw
  ['173944', 89, 1.09, 49, 68, 28, 47, 8, 50, 9], // Bananas, raw
  ['169097', 47, 0.94, 31, 23, 25, 40, 20, 47, 16], // Oranges, raw
  ['167762', 32, 0.67, 19, 34, 16, 19, 2, 26, 22], // Strawberries, raw
  ['174683', 69, 0.72, 19, 22, 11, 22, 9, 27, 10], // Grapes, red or green
  ['171705', 160, 2, 97, 143, 84, 107, 38, 132, 49], // Avocados, raw
  ['170393', 41, 0.93, 61, 102, 77, 69, 20, 101, 43], // Carrots, raw
  ['170379', 34, 2.82, 117, 129, 79, 125, 38, 135, 50], // Broccoli, raw
  ['170457', 18, 0.88, 27, 25, 18, 18, 6, 27, 14], // Tomatoes, red
  ['168462', 23, 2.86, 129, 223, 147, 161, 53, 174, 108], // Spinach, raw
  ['169251', 22, 3.09, 85, 120, 76, 232, 31, 107, 44], // Mushrooms, white
  ['170000', 40, 1.1, 25, 25, 14, 21, 2, 39, 14], // Onions, raw
  ['169698', 381, 0.26, 13, 36, 10, 14, 6, 6, 10], // Cornstarch
  ['173414', 403, 22.87, 1074, 1939, 1206, 1404, 547, 1025, 1108], // Cheese, cheddar
  ['171287', 143, 12.56, 680, 1086, 671, 858, 380, 912, 499], // Egg, whole
  ['171477', 165, 31.02, 1231, 2328, 1638, 1539, 859, 2635, 1047], // Chicken, broilers or fryers
  ['173686', 142, 19.84, 775, 1613, 914, 1022, 587, 1822, 670], // Fish, salmon
  ['173757', 164, 8.86, 475, 631, 380, 372, 116, 593, 220], // Chickpeas, garbanzo beans
  ['170567', 579, 21.15, 1132, 1473, 751, 855, 157, 568, 450], // Nuts, almonds
  ['173410', 717, 0.85, 41, 83, 51, 57, 21, 67, 41], // Butter, salted
  ['169928', 39, 0.91, 19, 27, 17, 22, 10, 30, 14], // Peaches, yellow
  ['169291', 17, 1.21, 43, 71, 44, 54, 18, 67, 32], // Squash, summer
  ['169705', 389, 16.89, 895, 1284, 694, 937, 312, 701, 573], // Oats
  ['169228', 25, 0.98, 43, 64, 45, 53, 11, 47, 27], // Eggplant, raw
  ['168409', 15, 0.65, 19, 29, 21, 22, 6, 29, 11], // Cucumber, with peel
  ['C131000', 343, 11.375, 605, 869.5, 468, 642.5, 190.5, 495, 424], // Oat whole grain, raw
  ['C133000', 348, 13.22, 780, 1130, 610, 810, 240, 500, 570], // Oat flakes
  ['F110100', 58, 0.424, 9, 16, 10, 12, 3, 15, 5], // Apple raw
  ['G620100', 40, 0.84, 31, 42, 43, 40, 8, 47, 16], // Carrot raw
  ['K110100', 83, 1.94, 90, 119, 74, 106, 16, 151, 93], // Potatoe peeled, raw
  ['M111300', 62, 3.55, 160, 310, 170, 200, 80, 290, 160], // Whole milk, fresh
  ['E111100', 135, 13.175, 758, 1128, 774, 954, 436, 847, 530], // Chicken egg raw
  ['C414000', 336, 0.431, 20, 29, 15, 17, 7, 9, 11], // Flour mix low protein, gluten-fr
  ['D712000', 466, 0.368, 17, 23, 13, 18, 4, 20, 15], // Biscuits low protein
  ['X060130', 299, 15.6, 700, 1200, 700, 800, 328, 1000, 600], // Baguette roll, Parma ham

  // The source has a false zero, an implausible ratio or an unusual true value.
  ['171402', 379, 1.09, null, null, null, null, null, null, null], // Salad dressing, thousand island
  ['168746', 43, 0.46, null, null, null, null, null, null, null], // Alcoholic beverage, beer
  ['173044', 68, 2.55, null, null, null, null, null, null, null], // Guavas, common
  ['169824', 242, 22.1, null, null, null, null, null, null, null], // Sea lion, Steller
  ['175099', 2, 0.11, null, null, null, null, null, null, null], // Beverages, carbonated
  ['169657', 365, 2.17, 1186, null, null, null, null, null, null], // Sweeteners, tabletop
  ['170681', 269, 0, 75, 94, 60, 93, 16, 78, 58], // Syrup, NESTLE
  ['F201100', 42, 0.8, null, 24, null, 18, null, 23, null], // Apricot raw
  ['G582100', 22, 1.3, null, null, null, null, null, null, null], // Courgette raw
  ['X558143', 70, 1.6, null, null, null, null, null, null, null], // Courgette stewed, with fat and s
  ['R141100', 98, 1.4, null, null, null, null, null, null, null], // Tomato ketchup
  ['N331000', 0, 0, null, 0, 0, 0, 0, 0, 0], // Cola beverage caffeinated, with
];

/** The FDC id, and the weight in grams of one unit of a household measure. */
export const EXPECTED_SERVING_GRAMS = [
  ['171688', 125],
  ['173944', 225],
  ['169097', 180],
  ['167762', 152],
  ['174683', 151],
  ['171705', 150],
  ['170393', 128],
  ['170379', 91],
  ['170457', 149],
  ['168462', 30],
  ['169251', 70],
  ['170000', 160],
  ['169698', 128],
  ['173414', 132],
  ['171287', 50],
  ['171477', 140],
  ['173757', 164],
  ['170567', 143],
  ['173410', 5],
  ['169928', 154],
  ['169291', 124],
  ['169705', 156],
  ['169228', 82],
  ['168409', 104],
] as const;
