name: Seattle
depth: short
country: US
region: north-america
timeZone: America/Los_Angeles
at: [47.6100, -122.3370]
categories: [city]
tagline: Ferries, firs and a distant volcano
expect: "Seattle is built on steep ridges between a sound and a lake, with Mount Rainier appearing on clear days. July to September is dry and bright, and the rest is mostly drizzle. It is expensive, and drug use and homelessness are plain to see on some downtown blocks."
highlights: [Pike Place Market as it opens, Blown glass under the Space Needle, The skyline from a ferry]
bestMonths: [6, 7, 8, 9]
nights: [3, 4]
climate:
  highC: [9, 10, 12, 15, 19, 22, 25, 25, 22, 16, 11, 8]
  lowC: [3, 3, 4, 6, 9, 12, 14, 14, 12, 8, 5, 3]
  rainDays: [16, 13, 14, 11, 8, 6, 3, 3, 6, 11, 16, 16]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 18, accessMinutes: 11, advice: "An ORCA card covers buses, light rail and the monorail to the Space Needle. Streets running up from the water are very steep." }
areas:
  - { name: Downtown, at: [47.6070, -122.3380], stay: true, about: "The market, piers and Pioneer Square." }
  - { name: Seattle Center, at: [47.6230, -122.3520], stay: true, about: "The 1962 fairground below Queen Anne hill." }
  - { name: Capitol Hill, at: [47.6180, -122.3190], about: "The gay quarter and main night out." }
  - { name: Ballard, at: [47.6670, -122.3900], about: "A Scandinavian fishing town absorbed by the city." }
  - { name: Boeing Field, at: [47.5185, -122.2965], about: "Runways in the industrial south." }
hubs:
  - { name: Seattle-Tacoma Airport, is: airport, code: SEA, at: [47.4436, -122.3016], by: train, minutes: 50, how: "Link light rail leaves from beyond the car park." }
  - { name: King Street Station, is: station, at: [47.5985, -122.3299], by: train, minutes: 15, how: "Light rail stops one block east." }
dishes:
  - { name: alder-smoked salmon, for: snack, about: "Hot-smoked in the Coast Salish way." }
  - { name: chicken teriyaki, for: meal, about: "The city's own cheap lunch, charred and sweet." }
  - { name: Dungeness crab, for: meal, about: "Cracked at the table and best in winter." }
sights:
  - { name: Pike Place Market, is: market, area: Downtown, at: [47.6090, -122.3410], fame: 5, minutes: 120, tags: [food, local-life], setting: mixed, price: 0, hours: "09:00-17:00", best: morning, kids: great,
      why: "Flying salmon and cheap dahlias", about: "Floors of odd shops descend the bluff beneath the arcade." }
  - { name: Space Needle, is: viewpoint, area: Seattle Center, at: [47.6205, -122.3493], fame: 5, minutes: 70, tags: [views], setting: mixed, price: 3, hours: "10:00-19:00", book: advised, kids: great,
      why: "A glass floor that revolves", about: "The World's Fair tower is only worth its price in clear weather." }
  - { name: Chihuly Garden and Glass, is: gallery, area: Seattle Center, at: [47.6206, -122.3505], fame: 5, minutes: 80, tags: [art], setting: mixed, price: 3, hours: "10:00-17:00",
      why: "Forests and boats of coloured glass", about: "Dark rooms give way to a conservatory and planted beds." }
  - { name: Museum of Pop Culture, aka: [MoPOP], is: museum, area: Seattle Center, at: [47.6215, -122.3481], fame: 4, minutes: 120, tags: [music], setting: indoor, price: 3, hours: "Th-Tu 10:00-17:00",
      why: "Famous guitars and film props", about: "Frank Gehry's crumpled shell has booths for making your own noise." }
  - { name: Bainbridge ferry, is: boat, area: Downtown, at: [47.6026, -122.3385], fame: 4, minutes: 170, tags: [views], setting: mixed, price: 2, hours: "07:00-21:00", daylight: true, kids: great,
      why: "A commuter boat with two mountain ranges", about: "Walk on at Colman Dock and spend an hour in Winslow before returning." }
  - { name: Museum of Flight, is: museum, area: Boeing Field, at: [47.5183, -122.2965], fame: 4, minutes: 190, tags: [science, history], setting: indoor, price: 3, hours: "10:00-17:00", kids: great,
      why: "Board Concorde and Air Force One", about: "Boeing's first wooden factory is part of the site." }
  - { name: Kerry Park, is: viewpoint, area: Seattle Center, at: [47.6295, -122.3599], fame: 4, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "06:00-22:00", best: sunset, effort: moderate, everyDay: true,
      why: "The Needle with Rainier behind", about: "It is little more than a railing on a residential street." }
  - { name: Ballard Locks, is: landmark, area: Ballard, at: [47.6665, -122.3972], fame: 3, minutes: 65, tags: [animals, science], setting: outdoor, price: 0, hours: "07:00-21:00", daylight: true, kids: great,
      why: "Boats go up, and so do salmon", about: "Fish pass the underwater windows from June to September." }
  - { name: Underground Tour, is: activity, area: Downtown, at: [47.6024, -122.3337], fame: 3, minutes: 80, tags: [history], setting: indoor, price: 3, hours: "10:00-17:00", book: advised,
      why: "Shopfronts buried after the 1889 fire", about: "Joking guides lead beneath the pavements of Pioneer Square." }
  - { name: Seattle Art Museum, is: gallery, area: Downtown, at: [47.6073, -122.3381], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 3, hours: "We-Su 10:00-17:00",
      why: "Northwest Coast masks and house posts", about: "African art and a porcelain room are its other strengths." }
  - { name: Olympic Sculpture Park, is: park, area: Seattle Center, at: [47.6166, -122.3553], fame: 3, minutes: 45, tags: [art, nature], setting: outdoor, price: 0, hours: "08:00-16:30; Apr-Sep 07:00-19:30",
      why: "Calder's red eagle above the sound", about: "A zigzag path crosses road and railway to a driftwood beach." }
  - { name: Pike-Pine corridor, is: nightlife, area: Capitol Hill, at: [47.6141, -122.3195], fame: 3, minutes: 90, tags: [nightlife, music], setting: mixed, price: 0, hours: "17:00-01:00", best: evening, kids: dull,
      why: "Gigs, dive bars and a late bookshop", about: "Old car showrooms round Tenth Avenue hold most of them." }
eateries:
  - { name: Pike Place Chowder, area: Downtown, at: [47.6094, -122.3412], cuisine: [seafood], price: 2, serves: [lunch], hours: "11:00-16:30",
      why: "A sampler of soups in Post Alley" }
  - { name: The Pink Door, area: Downtown, at: [47.6104, -122.3425], cuisine: [italian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 11:30-22:00", book: required,
      why: "Lasagne, sometimes under a trapeze" }
  - { name: Ivar's Acres of Clams, area: Downtown, at: [47.6040, -122.3390], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:30-20:30", kids: great,
      why: "Salmon on Pier 54, with gulls" }
  - { name: Dick's Drive-In, area: Seattle Center, at: [47.6234, -122.3565], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "10:30-02:00", kids: great,
      why: "Burgers and shakes on Queen Anne Avenue" }
  - { name: The Walrus and the Carpenter, area: Ballard, at: [47.6636, -122.3802], cuisine: [seafood], price: 3, serves: [dinner], hours: "16:00-21:00",
      why: "Puget Sound oysters, no bookings" }
