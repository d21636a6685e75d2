english: Some English is spoken in hotels.
weekend: [4, 5]
money:
  cards: Cards almost never work.
  cash: US dollars and mobile money pay for everything.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "888", ambulance: "999", fire: "555", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. Cholera and polio occur.
  care: Care is very poor, and most insurance excludes Somalia.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Men and women do not shake hands.
  dining: Eat and pass food with your right hand.
  dress: Women must cover their hair, arms and legs.
  shopHours: Shops close for prayers and on Fridays.
  alcohol: Alcohol is illegal.
  manners:
    - Same-sex relations are illegal, and the penalties are severe.
safety:
  overview: Bombings and kidnappings are frequent, and there is almost no consular help.
  night: Do not go out after dark.
  tips:
    - Somaliland is calmer, but needs an armed escort outside towns.
advisory:
  score: 4
  reason: The main concerns are terrorism and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/somalia", asOf: 2026-08 }
transport:
  taxis: Travel only with professional security.
  driving: Traffic keeps to the right. Roads may be mined.
