name: Halifax
aka: [Halifax Nova Scotia]
depth: short
country: CA
region: north-america
timeZone: America/Halifax
at: [44.6470, -63.5735]
categories: [city]
tagline: A navy harbour with fiddles in the pubs
expect: "Nova Scotia's capital climbs from a long boardwalk to a star-shaped fort. Its stories are of convoys, immigrants, the Titanic's dead and the explosion of 1917, and its students keep the pubs full. Spring is late and foggy, and much on the waterfront closes from November to April."
highlights: [The noon gun at the Citadel, The harbour boardwalk, Granite and surf at Peggy's Cove]
bestMonths: [6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [0, 0, 4, 9, 14, 20, 23, 23, 20, 14, 8, 3]
  lowC: [-8, -8, -4, 1, 6, 11, 15, 15, 12, 6, 1, -4]
  rainDays: [12, 10, 11, 11, 11, 10, 9, 8, 8, 10, 12, 12]
closingDays: Jan 1,Dec 25,Dec 26 off
transport: { mode: bus, kmh: 17, accessMinutes: 11, advice: "Downtown is compact but steep, and one fare covers bus and ferry. Peggy's Cove needs a car or a tour.", links: [[Downtown, Peggy's Cove, car, 55], [South End, Peggy's Cove, car, 55], [North End, Peggy's Cove, car, 50]] }
areas:
  - { name: Downtown, at: [44.6470, -63.5740], stay: true, about: "The slope between fort and harbour." }
  - { name: South End, at: [44.6330, -63.5700], about: "Piers, campuses and parkland." }
  - { name: North End, at: [44.6610, -63.6050], about: "Painted wooden houses and breweries." }
  - { name: Peggy's Cove, at: [44.4930, -63.9160], about: "A fishing hamlet on bare rock." }
hubs:
  - { name: Halifax Stanfield Airport, is: airport, code: YHZ, at: [44.8855, -63.5145], by: bus, minutes: 55, how: "Route 320 takes exact change; a cab saves twenty minutes." }
dishes:
  - { name: a donair, for: meal, about: "Spiced beef in pitta with a sweet garlic sauce." }
  - { name: Digby scallops, for: meal, about: "Large, sweet and simply seared." }
  - { name: blueberry grunt, for: snack, diets: [vegetarian], about: "Dumplings steamed in stewed wild berries." }
sights:
  - { name: Halifax Citadel, aka: [Citadel Hill], is: castle, area: Downtown, at: [44.6474, -63.5803], fame: 5, minutes: 110, tags: [history, views], setting: mixed, price: 1, hours: "May 7-Oct 09:00-17:00", kids: great, effort: moderate,
      why: "Kilted sentries and a daily cannon", about: "The fort of 1856 was never attacked; only its grounds open in winter." }
  - { name: Waterfront boardwalk, is: quarter, area: Downtown, at: [44.6460, -63.5690], fame: 5, minutes: 75, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Tugs, hammocks and passing warships", about: "Granite steps at Queen's Marque run down into the tide." }
  - { name: Peggy's Cove Lighthouse, aka: [Peggys Point Lighthouse], is: viewpoint, area: Peggy's Cove, at: [44.4918, -63.9186], fame: 5, minutes: 90, tags: [views, nature], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "A white tower on whale-backed rock", about: "Stay off the black stone, where waves sweep people away even on calm days." }
  - { name: Maritime Museum of the Atlantic, is: museum, area: Downtown, at: [44.6477, -63.5711], fame: 4, minutes: 100, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 09:30-17:00; Su 13:00-17:00; May-Oct 09:30-17:00", kids: great,
      why: "A deckchair from the Titanic", about: "Another room tells how a munitions ship flattened the city's north." }
  - { name: Pier 21, aka: [Canadian Museum of Immigration], is: museum, area: South End, at: [44.6378, -63.5657], fame: 4, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "We-Su 10:00-17:00; May-Oct 10:00-17:00",
      why: "The shed a million newcomers entered", about: "Staff will search the records for your relatives." }
  - { name: Halifax Public Gardens, is: garden, area: Downtown, at: [44.6428, -63.5822], fame: 4, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "08:00-16:30; May-Sep 08:00-19:00",
      why: "Carpet beds and a fretwork bandstand", about: "The layout has hardly changed since the 1870s." }
  - { name: Art Gallery of Nova Scotia, is: gallery, area: Downtown, at: [44.6480, -63.5725], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Maud Lewis's whole painted house", about: "She covered even the stove with flowers." }
  - { name: Dartmouth ferry, is: boat, area: Downtown, at: [44.6497, -63.5722], fame: 3, minutes: 60, tags: [views], setting: mixed, price: 1, hours: "07:00-22:00",
      why: "A harbour cruise for a bus fare", about: "The crossing has run since 1752." }
  - { name: Point Pleasant Park, is: park, area: South End, at: [44.6245, -63.5690], fame: 3, minutes: 75, tags: [nature], setting: outdoor, price: 0, hours: "06:00-22:00", everyDay: true,
      why: "Gun batteries in seaside woods", about: "A squat round tower of the 1790s stands in the middle." }
  - { name: Fairview Lawn Cemetery, is: landmark, area: North End, at: [44.6615, -63.6220], fame: 3, minutes: 35, tags: [history], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "121 stones with the same date", about: "Many of the Titanic graves bear only a number." }
  - { name: Brewery Market, is: market, area: Downtown, at: [44.6440, -63.5703], fame: 2, minutes: 45, tags: [food], setting: indoor, price: 0, hours: "Sa 08:00-13:00", best: morning,
      why: "Farm stalls in ironstone passages", about: "They wind through Alexander Keith's old brewery." }
  - { name: Argyle Street, is: nightlife, area: Downtown, at: [44.6468, -63.5750], fame: 3, minutes: 80, tags: [nightlife, music], setting: mixed, price: 0, hours: "17:00-01:00", best: evening, kids: dull,
      why: "Patios and sea shanties", about: "Somebody is playing within a block on most nights." }
eateries:
  - { name: The Bicycle Thief, area: Downtown, at: [44.6437, -63.5683], cuisine: [italian], price: 3, serves: [lunch, dinner], hours: "11:30-22:00", book: advised,
      why: "Lobster pasta at Bishop's Landing" }
  - { name: King of Donair, area: North End, at: [44.6455, -63.5985], cuisine: [fast-food], price: 1, serves: [lunch, dinner], hours: "11:00-24:00",
      why: "The original, on Quinpool Road" }
  - { name: The Old Triangle, area: Downtown, at: [44.6476, -63.5722], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00",
      why: "Chowder with a fiddle session" }
  - { name: The Wooden Monkey, area: Downtown, at: [44.6468, -63.5760], cuisine: [canadian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "12:00-21:00",
      why: "Local farms' produce, with vegan plates" }
