language: persian
english: Little English is spoken. Dari, a form of Persian, and Pashto are the main languages.
weekend: [4, 5]
money:
  cards: Foreign cards almost never work.
  cash: Bring all your money in clean US dollars.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "119", ambulance: "102", fire: "119", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Polio and malaria occur.
  care: Care is very poor, and most insurance excludes Afghanistan.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Men must not touch or address unrelated women.
  dining: Meals are eaten on the floor, with the right hand.
  dress: Women must cover fully, and are barred from many places.
  shopHours: Shops close for prayers and on Fridays.
  alcohol: Alcohol is illegal.
  manners:
    - Never photograph women or the Taliban.
    - Same-sex relations are illegal, and the penalties are severe.
safety:
  overview: Foreigners have been killed, kidnapped and detained, and there is almost no consular help.
  night: Do not go out after dark.
  tips:
    - Landmines are widespread.
advisory:
  score: 4
  reason: The main concerns are terrorism and arbitrary arrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/afghanistan", asOf: 2026-08 }
transport:
  taxis: Use only a driver whom you know.
  driving: Traffic keeps to the right. Each province may require a permit.
