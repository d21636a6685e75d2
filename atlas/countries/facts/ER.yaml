english: English and some Italian are spoken in Asmara.
weekend: [6, 7]
money:
  cards: No foreign card works, and there are no cash machines.
  cash: Bring US dollars, and change them only at official offices.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "113", ambulance: "114", fire: "116" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs in the lowlands, but not in Asmara. You need a yellow fever certificate if you come from a country where it occurs.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Medicines are scarce. Bring all the medicine that you will need.
customs:
  greeting: Shake hands and say selam.
  dining: Stay for all three rounds of a coffee ceremony.
  dress: Dress modestly.
  shopHours: Shops close for a long lunch.
  alcohol: Local beer is widely sold.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
    - Same-sex relations are illegal.
safety:
  overview: Street crime is low, but the borders are dangerous and consular help is limited.
  night: Central Asmara is calm at night.
  tips:
    - You need a permit to leave Asmara.
    - There is almost no internet.
advisory:
  score: 3
  reason: The main concerns are arbitrary arrest and border tension.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/eritrea", asOf: 2026-08 }
transport:
  taxis: Yellow taxis have no meters.
  driving: Traffic keeps to the right. Keep to main roads, because of mines.
