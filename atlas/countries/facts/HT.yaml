language: french
english: Haitian Creole is the everyday language, and little English is spoken.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Carry gourdes and small US dollar notes.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "114", ambulance: "116", fire: "115", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. Cholera occurs.
  care: Many hospitals have closed. Take insurance that covers a medical flight out.
  pharmacies: Medicines are scarce. Bring all the medicine that you will need.
customs:
  greeting: Say bonjou to everyone.
  dining: Lunch is the main meal.
  dress: People dress neatly.
  shopHours: Shops close before dark.
  alcohol: Avoid unlabelled clairin.
  manners:
    - A price in Haitian dollars means five gourdes to each.
safety:
  overview: Gangs control most of Port-au-Prince, and kidnapping is widespread.
  night: Do not go out after dark.
  tips:
    - Airports and borders close without warning.
advisory:
  score: 4
  reason: The main concerns are kidnapping and gang violence.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/haiti", asOf: 2026-08 }
transport:
  taxis: Use only a driver whom you know.
  driving: Traffic keeps to the right. Gangs block the main roads.
