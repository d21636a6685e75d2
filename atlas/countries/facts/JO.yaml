language: arabic
english: English is widely spoken in Amman and at the sights.
weekend: [5, 6]
money:
  cards: Cards work in hotels and larger restaurants.
  cash: Carry small dinar notes for taxis, cafés and Wadi Rum.
  taxes: Smarter restaurants and hotels add tax and service to listed prices.
tipping:
  restaurants: Leave about 10% in cash.
  taxis: Round a taxi fare up.
  hotels: Give a porter one dinar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. Hepatitis A and typhoid vaccines are usually advised.
  care: Private hospitals in Amman are very good. Expect to pay first and claim on your insurance.
  pharmacies: Pharmacies are plentiful, and staff usually speak English.
customs:
  greeting: Say marhaba, and let someone of the other sex offer a hand first.
  dining: Mansaf is eaten with the right hand, and tea is offered everywhere.
  dress: Cover shoulders and knees outside beach resorts.
  shopHours: Many shops close on Friday mornings.
  alcohol: Hotels and licensed shops sell alcohol from 18, but not for the street.
  manners:
    - Do not eat, drink or smoke in public by day during Ramadan.
    - Insulting the king is a crime.
    - Drones are confiscated at the border.
safety:
  overview: Crime is low, but regional conflict can close the airspace.
  night: Amman and Aqaba are safe in the evening, though women may be pestered.
  tips:
    - Keep away from the Syrian and Iraqi borders.
    - Stay out of canyons when rain is forecast.
    - Keep Dead Sea water out of your eyes and mouth.
advisory:
  score: 3
  reason: The main concerns are the threat of terrorism and regional conflict.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/jordan", asOf: 2026-08 }
transport:
  taxis: Use Careem or Uber in Amman, or insist on the meter.
  driving: Traffic keeps to the right. Watch for unmarked speed bumps.
  trains: There are no regular trains, but JETT buses serve Petra and Aqaba.
