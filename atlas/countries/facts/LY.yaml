language: arabic
english: Little English is spoken.
weekend: [5, 6]
money:
  cards: Foreign cards almost never work.
  cash: Bring euros or US dollars in cash.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "1515", ambulance: "1515", fire: "1515", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised.
  care: Care is poor, and most insurance excludes Libya.
  pharmacies: Medicines run short. Bring all the medicine that you will need.
customs:
  greeting: Let a woman offer her hand first.
  dining: Eat and pass food with your right hand.
  dress: Cover arms and legs.
  shopHours: Shops close on Friday mornings.
  alcohol: Alcohol is illegal.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
    - Same-sex relations are illegal, and the penalties are severe.
safety:
  overview: Rival militias fight without warning, and foreigners are kidnapped.
  night: Do not go out after dark.
  tips:
    - Stay with your escort.
advisory:
  score: 4
  reason: The main concerns are armed conflict and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/libya", asOf: 2026-08 }
transport:
  taxis: Use only your sponsor's driver.
  driving: Traffic keeps to the right. Militias run the checkpoints.
