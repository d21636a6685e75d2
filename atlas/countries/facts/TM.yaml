language: russian
english: Little English is spoken. Turkmen is the main language, and Russian is understood in cities.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Bring new US dollar notes. Changing money in the street is illegal.
tipping:
  restaurants: Restaurants often add 10 to 15%.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "02", ambulance: "03", fire: "01" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Supplies are poor. Bring all the medicine that you will need.
  medicines: Codeine, tramadol and many sedatives are banned or controlled.
customs:
  greeting: Men shake hands, with both hands for elders.
  dining: Never put bread upside down.
  dress: Dress modestly.
  shopHours: Bazaars are busiest on weekend mornings.
  alcohol: Sales are limited at weekends and on holidays.
  smoking: Smoking in public is banned.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
    - Sex between men is illegal.
safety:
  overview: Street crime is low, but visitors are closely watched.
  night: Police may stop anyone out after 11 pm.
  tips:
    - Most messaging apps and sites are blocked.
advisory:
  score: 2
  reason: The main concern is strict local laws.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/turkmenistan", asOf: 2026-08 }
transport:
  taxis: Your tour company provides transport.
  driving: Traffic keeps to the right. Checkpoints are frequent.
