language: arabic
english: Little English is spoken.
weekend: [5, 6]
money:
  cards: Foreign cards do not work.
  cash: Bring all your money in new US dollar notes.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "194", ambulance: "191", fire: "191" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria and cholera are widespread.
  care: The health system has largely collapsed.
  pharmacies: Medicines are scarce. Bring all the medicine that you will need.
customs:
  greeting: Men and women do not shake hands.
  dining: Eat and pass food with your right hand.
  dress: Women should wear an abaya and headscarf.
  shopHours: Shops close in the afternoon and on Fridays.
  alcohol: Alcohol is illegal.
  manners:
    - Never photograph women.
    - Same-sex relations are illegal, and the penalties are severe.
safety:
  overview: Yemen is at war, and foreigners are kidnapped and detained.
  night: Do not go out after dark.
  tips:
    - Socotra is calmer, but its flights can stop suddenly.
advisory:
  score: 4
  reason: The main concerns are war and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/yemen", asOf: 2026-08 }
transport:
  taxis: Use only a driver arranged by your sponsor.
  driving: Traffic keeps to the right. Roads may be mined.
