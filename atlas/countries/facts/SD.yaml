language: arabic
english: Some English is spoken in cities.
weekend: [5, 6]
money:
  cards: No foreign card works.
  cash: Bring all your money in new US dollar notes.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "999", ambulance: "999", fire: "999", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Cholera is widespread, and the yellow fever vaccine is advised for the south.
  care: Most hospitals in conflict areas have closed.
  pharmacies: Medicines are scarce. Bring all the medicine that you will need.
customs:
  greeting: Let a woman offer her hand first.
  dining: Eat and pass food with your right hand.
  dress: Cover arms and legs.
  shopHours: Shops close on Fridays.
  alcohol: Alcohol is banned in public.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
    - Same-sex relations are illegal, and the penalties are severe.
safety:
  overview: Sudan is in a civil war, with mass killings and famine.
  night: Curfews apply in many areas.
  tips:
    - Most embassies have closed.
advisory:
  score: 4
  reason: The main concern is civil war.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/sudan", asOf: 2026-08 }
transport:
  taxis: Use only a driver whom you know.
  driving: Traffic keeps to the right. Armed groups hold the roads.
