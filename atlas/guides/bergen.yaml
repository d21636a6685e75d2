name: Bergen
depth: short
country: "NO"
region: europe
timeZone: Europe/Oslo
at: [60.3940, 5.3250]
categories: [city]
tagline: Wooden wharves under seven mountains
expect: >-
  Bergen is a small port of painted wooden houses, with mountain paths starting at the end of its streets and fjord boats at the quay.
  It rains on about two days in three, so go up as soon as the sky clears. Cruise ships crowd the harbour in summer, and museums cut their hours in winter.
highlights: [Crooked passages behind Bryggen, The funicular up Fløyen, A half-day boat into the fjords]
bestMonths: [5, 6, 7, 8]
nights: [2, 3]
climate:
  highC: [5, 5, 7, 11, 15, 18, 20, 19, 16, 12, 8, 5]
  lowC: [0, 0, 1, 4, 7, 10, 13, 13, 10, 6, 3, 1]
  rainDays: [19, 17, 18, 14, 13, 13, 15, 16, 17, 19, 19, 20]
closingDays: Jan 1,May 17,Dec 24,Dec 25 off
transport: { mode: bus, kmh: 20, accessMinutes: 10, advice: "The centre is a 15-minute walk across. Tickets from the Skyss app cover buses and the light rail, including the airport." }
areas:
  - { name: Bryggen, at: [60.3975, 5.3235], stay: true, about: "The old wharf and the steep streets behind it." }
  - { name: Sentrum, at: [60.3915, 5.3230], stay: true, about: "Shops and galleries, running out to the Nordnes peninsula." }
  - { name: Årstad, at: [60.3740, 5.3630], about: "The suburb at the foot of the highest mountain." }
hubs:
  - { name: Bergen Airport, aka: [Flesland], is: airport, code: BGO, at: [60.2890, 5.2280], by: tram, minutes: 55, how: "Light rail line 1 ends at Byparken; the airport coach is quicker and dearer." }
  - { name: Bergen station, is: station, at: [60.3903, 5.3333], by: walk, minutes: 10, how: "The Oslo line ends a short level walk from the harbour." }
dishes:
  - { name: Bergen fish soup, for: meal, about: "Creamy and slightly sweet-sour, with small fish dumplings." }
  - { name: plukkfisk, for: meal, about: "Flaked cod mashed with potato and white sauce, topped with bacon." }
  - { name: a skillingsbolle, for: snack, diets: [vegetarian], about: "The town's broad, sugared cinnamon bun." }
sights:
  - { name: Bryggen wharf, aka: [Bryggen], is: quarter, area: Bryggen, at: [60.3973, 5.3233], fame: 5, minutes: 70, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Leaning warehouses of the Hanse", about: "German merchants traded dried cod from these plank alleys for four centuries." }
  - { name: Mount Fløyen, aka: [Fløibanen], is: ride, area: Bryggen, at: [60.3964, 5.3285], fame: 5, minutes: 110, tags: [views, nature], setting: outdoor, price: 2, hours: "08:00-23:00", best: sunset, kids: great, everyDay: true,
      why: "Six minutes to goats and a harbour view", about: "A funicular rises to playgrounds and lake paths, and the walk down takes 45 minutes." }
  - { name: Mostraumen fjord cruise, is: boat, area: Bryggen, at: [60.3953, 5.3250], fame: 4, minutes: 225, tags: [nature, views], setting: mixed, price: 4, hours: "We-Su 09:45-13:30; Apr-Oct 09:45-13:30", book: required,
      why: "Cliffs and waterfalls in half a day", about: "A catamaran runs up the Osterfjord to a narrow tidal strait.", tip: "There are only one or two sailings a day, so match the plan to your ticket." }
  - { name: Fish Market, aka: [Fisketorget], is: market, area: Sentrum, at: [60.3946, 5.3243], fame: 4, minutes: 30, tags: [food], setting: mixed, price: 0, hours: "10:00-20:00", best: morning,
      why: "King crab tanks at the harbour head", about: "The hall is open all year and outdoor stalls join it in summer, at visitors' prices." }
  - { name: Kode Rasmus Meyer, aka: [KODE], is: gallery, area: Sentrum, at: [60.3893, 5.3268], fame: 4, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "We-Su 11:00-16:00", kids: dull,
      why: "Rooms of Munch beside the town lake", about: "A mill owner's collection of Norwegian painting from Dahl onwards." }
  - { name: Mount Ulriken cable car, aka: [Ulriksbanen], is: ride, area: Årstad, at: [60.3740, 5.3636], fame: 4, minutes: 100, tags: [views, nature], setting: outdoor, price: 3, hours: "Tu-Su 10:00-18:00; May-Sep 09:00-21:00", daylight: true, kids: great,
      why: "Bare rock and islands from 643 metres", about: "The highest of the seven mountains, where wind can stop the cabins." }
  - { name: Bergenhus Fortress, is: castle, area: Bryggen, at: [60.3998, 5.3187], fame: 3, minutes: 50, tags: [history], setting: outdoor, price: 0, hours: "07:00-22:00", daylight: true,
      why: "Seat of Norway's medieval kings", about: "Free grounds surround Håkon's Hall and the Rosenkrantz Tower, which are ticketed." }
  - { name: Bryggens Museum, is: museum, area: Bryggen, at: [60.3985, 5.3228], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "11:00-15:00; Jun-Aug 10:00-17:00",
      why: "Everyday notes carved in runes", about: "Built over the 12th-century foundations that a fire exposed in 1955." }
  - { name: Bergen Aquarium, is: aquarium, area: Sentrum, at: [60.3997, 5.3037], fame: 3, minutes: 100, tags: [animals], setting: mixed, price: 3, hours: "10:00-16:00", kids: great,
      why: "Penguins and sea lions on the point", about: "Cold-water tanks and a tropical house at the tip of Nordnes." }
  - { name: Nordnes lanes, is: quarter, area: Sentrum, at: [60.3950, 5.3140], fame: 3, minutes: 50, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "White cottages away from the crowds", about: "Cobbled alleys drop from the Klosteret square to the water." }
  - { name: University Museum, is: museum, area: Sentrum, at: [60.3877, 5.3217], fame: 2, minutes: 75, tags: [science, animals], setting: indoor, price: 2, hours: "Tu-Su 11:00-16:00", kids: great,
      why: "A ceiling hung with whale skeletons", about: "Victorian natural history halls, carefully restored." }
  - { name: Old Bergen Museum, aka: [Gamle Bergen], is: museum, area: Bryggen, at: [60.4183, 5.3095], fame: 2, minutes: 80, tags: [history], setting: mixed, price: 2, hours: "Jun-Aug 10:00-15:00", kids: great,
      why: "Actors at home in a rescued street", about: "Dozens of wooden town houses re-erected on a slope in Sandviken." }
eateries:
  - { name: Pingvinen, area: Sentrum, at: [60.3912, 5.3205], cuisine: [norwegian], price: 2, serves: [lunch, dinner, drinks], hours: "13:00-22:00", why: "Grandmother's dishes in a pub" }
  - { name: Bryggeloftet & Stuene, area: Bryggen, at: [60.3963, 5.3250], cuisine: [norwegian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00; Su 13:00-22:00", book: advised, why: "Fish soup and reindeer since 1910" }
  - { name: Trekroneren, area: Bryggen, at: [60.3954, 5.3270], cuisine: [street-food], price: 1, serves: [lunch, snack], hours: "12:00-23:00", why: "Reindeer hot dogs from a kiosk" }
  - { name: Godt Brød Fløyen, area: Bryggen, at: [60.3962, 5.3280], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian, vegan], hours: "08:00-17:00", why: "Buns and sandwiches by the funicular" }
