english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work in hotels.
  cash: Take East Caribbean dollars to the smaller islands.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "999", ambulance: "999", fire: "999", note: 911 also works. }
health:
  isTapWaterSafe: false
  water: Tap water is treated on St Vincent, but drink bottled in the Grenadines.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: The main hospital is in Kingstown. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are few in the Grenadines.
customs:
  greeting: Say good morning before asking anything.
  dining: Agree the price of a beach barbecue first.
  dress: Cover swimwear away from the beach. Camouflage clothing is illegal.
  shopHours: Most shops shut on Sundays.
  alcohol: Local strong rum is over 80% alcohol.
  manners:
    - Same-sex relations are illegal.
safety:
  overview: Most visits are trouble-free, though yachts are sometimes robbed.
  night: Take a taxi after dark in Kingstown.
  tips:
    - Climb La Soufrière only with a guide.
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the left. You need a local permit.
