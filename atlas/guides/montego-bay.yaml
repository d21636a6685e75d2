name: Montego Bay
aka: [MoBay]
depth: short
country: JM
region: latin-america
timeZone: America/Jamaica
at: [18.4865, -77.9280]
categories: [beach]
rhythm: beach
tagline: Jerk smoke and bamboo rafts
expect: >-
  Jamaica's main resort has a short strip of pay beaches and bars, a hectic downtown and big hotels along the coast to the east.
  Hurricane Melissa hit the area hard in October 2025, so confirm that each place has reopened. Some inner districts have serious gang crime; use known drivers at night.
highlights: [A swim at Doctor's Cave, Rafting the Martha Brae, Water that glows after dark]
bestMonths: [1, 2, 3, 4, 12]
nights: [4, 6]
climate:
  highC: [28, 29, 29, 30, 31, 32, 32, 32, 32, 31, 30, 29]
  lowC: [22, 22, 22, 23, 24, 25, 25, 25, 24, 24, 24, 23]
  rainDays: [8, 7, 6, 7, 10, 9, 7, 10, 12, 13, 11, 9]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 30, accessMinutes: 10, advice: "Licensed taxis have red plates and no meters. For Falmouth, agree a return price that includes the wait." }
areas:
  - { name: Hip Strip, at: [18.4860, -77.9285], stay: true, about: "Beaches and bars on Jimmy Cliff Boulevard." }
  - { name: Downtown, at: [18.4735, -77.9225], about: "The working centre, best seen by day." }
  - { name: Rose Hall, at: [18.5190, -77.8200], stay: true, about: "Old sugar estates turned into hotels and golf courses." }
  - { name: Falmouth, at: [18.4900, -77.6530], about: "A Georgian port and its river, 35 km east." }
hubs:
  - { name: Sangster Airport, is: airport, code: MBJ, at: [18.5010, -77.9150], by: taxi, minutes: 10, how: "Authorised taxi desks are just past customs." }
dishes:
  - { name: jerk pork, for: meal, about: "Rubbed with allspice and Scotch bonnet, then smoked over pimento wood." }
  - { name: escovitch fish, for: meal, about: "Fried whole and covered in peppery pickled vegetables." }
  - { name: festival, for: snack, diets: [vegetarian], about: "A sweetish fried cornmeal dumpling." }
sights:
  - { name: Doctor's Cave Beach, is: beach, area: Hip Strip, at: [18.4872, -77.9290], fame: 5, minutes: 180, tags: [beach], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "The bathing club that made the town", about: "Calm, clear water has drawn visitors here since 1906." }
  - { name: Martha Brae rafting, is: boat, area: Falmouth, at: [18.4500, -77.6530], fame: 5, minutes: 100, tags: [nature], setting: outdoor, price: 3, hours: "09:00-16:00", kids: great,
      why: "Poled down a slow green river", about: "Each bamboo raft seats two adults for a journey of five kilometres." }
  - { name: Rose Hall Great House, is: museum, area: Rose Hall, at: [18.5160, -77.8190], fame: 4, minutes: 70, tags: [history, architecture], setting: indoor, price: 3, hours: "09:00-17:00", book: advised,
      why: "A plantation house and its witch", about: "The tour dwells on the legend of Annie Palmer more than on the people enslaved here." }
  - { name: Luminous Lagoon, aka: [Glistening Waters], is: boat, area: Falmouth, at: [18.4825, -77.6280], fame: 4, minutes: 60, tags: [nature, science], setting: outdoor, price: 3, hours: "19:00-21:30", best: evening, book: advised, kids: great,
      why: "Every splash lights up blue", about: "Plankton in the brackish water glow brightest on dry, moonless nights." }
  - { name: Sam Sharpe Square, is: square, area: Downtown, at: [18.4738, -77.9220], fame: 3, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Where a rebel preacher was hanged", about: "Bronzes beside the old lock-up honour the leader of the Christmas rising of 1831." }
  - { name: Montego Bay Cultural Centre, aka: [National Gallery West], is: museum, area: Downtown, at: [18.4735, -77.9224], fame: 2, minutes: 50, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Fr 10:00-16:00",
      why: "Parish history and Jamaican art", about: "It stands on the site of the courthouse where Sharpe was tried.", tip: "Phone first, as the hurricane damaged much of downtown." }
  - { name: Harmony Beach Park, is: park, area: Hip Strip, at: [18.4780, -77.9255], fame: 3, minutes: 60, tags: [beach, local-life], setting: outdoor, price: 0, hours: "Tu-Su 08:00-19:00", kids: great,
      why: "The townspeople's free seafront", about: "Lawns and a running track back two small coves." }
  - { name: Falmouth old town, is: quarter, area: Falmouth, at: [18.4930, -77.6540], fame: 3, minutes: 60, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A weathered grid from the sugar years", about: "Verandaed merchants' houses, some of them storm-damaged, surround Water Square." }
  - { name: Dead End Beach, is: viewpoint, area: Hip Strip, at: [18.4975, -77.9270], fame: 2, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Jets landing across the sunset", about: "Cars park along a sliver of sand by the end of the runway." }
  - { name: Hip Strip bars, is: nightlife, area: Hip Strip, at: [18.4835, -77.9290], fame: 3, minutes: 90, tags: [nightlife, music], setting: mixed, price: 0, hours: "18:00-23:00", best: evening, kids: no,
      why: "Rum punch and dancehall", about: "Hustlers are persistent here but accept a friendly refusal." }
eateries:
  - { name: Scotchies, area: Rose Hall, at: [18.5130, -77.8830], cuisine: [jamaican], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", why: "Jerk by the pound from under zinc" }
  - { name: The Pelican Grill, area: Hip Strip, at: [18.4815, -77.9268], cuisine: [jamaican], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-21:00", why: "Oxtail in a 1960s diner booth" }
  - { name: The Pork Pit, area: Hip Strip, at: [18.4803, -77.9255], cuisine: [jamaican], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", why: "Ribs and festival at picnic tables" }
