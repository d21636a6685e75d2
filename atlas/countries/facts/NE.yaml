language: french
english: French, Hausa and Zarma are spoken, and little English.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "17", ambulance: "15", fire: "18" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets. Ask about the meningitis vaccine.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Greetings are long, and a woman offers her hand first.
  dining: Eat and pass food with your right hand.
  dress: Cover arms and legs.
  shopHours: Shops close in the midday heat.
  alcohol: A few bars in Niamey serve alcohol.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: Foreigners have been kidnapped, including in Niamey.
  night: Do not go out after dark.
  tips:
    - Travel outside the capital needs a military escort.
advisory:
  score: 4
  reason: The main concerns are terrorism and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/niger", asOf: 2026-08 }
transport:
  taxis: Use only a driver whom you know.
  driving: Traffic keeps to the right. Roads may be mined.
