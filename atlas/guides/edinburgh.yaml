name: Edinburgh
aka: [Dùn Èideann, Édimbourg, Edimburgo]
depth: full
country: GB
region: europe
timeZone: Europe/London
at: [55.9510, -3.1915]
categories: [city]
tagline: A stone city built on old volcanoes
expect: >-
  A medieval ridge of tenements runs from the castle to the palace, facing a Georgian grid across a valley of gardens.
  Real hills and the sea are within a walk or a bus ride, and the national museums are free.
  Expect stairs, wind and sudden rain, and darkness by four in December.
  The August festivals and New Year fill every bed at double the price.
highlights:
  - The castle and the closes of the Royal Mile
  - Climbing Arthur's Seat from the palace gates
  - Sunset among the monuments on Calton Hill
  - A dram and a folk session in a small bar
  - Shellfish on the quay in Leith
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [7, 8, 10, 12, 15, 17, 19, 19, 17, 13, 10, 7]
  lowC: [2, 2, 3, 5, 7, 10, 12, 11, 10, 7, 4, 2]
  rainDays: [12, 10, 10, 9, 10, 10, 11, 10, 10, 12, 12, 12]
closingDays: Dec 25,Dec 26 off
transport:
  mode: bus
  kmh: 15
  accessMinutes: 10
  advice: >-
    The centre is walkable, though streets that cross on the map may be several storeys apart.
    Tap a bank card on Lothian buses, one card each, and the day's fares are capped.
    A single tram line joins the airport, Princes Street and Leith; pay on the platform before boarding.
  links:
    - [Old Town, New Town, walk, 12]
    - [Leith, New Town, tram, 30]
    - [Leith, Old Town, tram, 35]
areas:
  - { name: Old Town, aka: [Royal Mile, Grassmarket], at: [55.9488, -3.1920], stay: true,
      about: "Tall tenements and stepped alleys below the castle, noisy near the Cowgate." }
  - { name: New Town, aka: [Princes Street], at: [55.9540, -3.1970], stay: true,
      about: "Level Georgian streets with the shops, the tram and many restaurants." }
  - { name: Holyrood, aka: [Canongate], at: [55.9510, -3.1740],
      about: "The foot of the Royal Mile, where palace and parliament meet open hillside." }
  - { name: Stockbridge, aka: [Inverleith], at: [55.9595, -3.2090], stay: true,
      about: "Delicatessens and charity shops by the river, downhill from the New Town." }
  - { name: West End, aka: [Dean, Haymarket], at: [55.9505, -3.2180], stay: true,
      about: "Quiet crescents above the gorge of the Water of Leith." }
  - { name: Southside, aka: [Newington, Bruntsfield], at: [55.9430, -3.1870],
      about: "The university quarter, with cheap meals and a wide common." }
  - { name: Leith, aka: [The Shore], at: [55.9770, -3.1720],
      about: "The old port, now known for its kitchens." }
  - { name: Corstorphine, at: [55.9425, -3.2690],
      about: "A wooded hill and suburb on the road to the airport." }
  - { name: Portobello, at: [55.9540, -3.1120],
      about: "The city's Victorian seaside resort." }
  - { name: Duddingston, aka: [Craigmillar], at: [55.9350, -3.1450],
      about: "A lochside village and a castle park behind Arthur's Seat." }
hubs:
  - { name: Edinburgh Airport, is: airport, code: EDI, at: [55.9483, -3.3635], by: tram, minutes: 45,
      how: "The tram and the Airlink 100 bus both reach Princes Street in about 35 minutes." }
  - { name: Waverley station, aka: [Edinburgh Waverley], is: station, at: [55.9520, -3.1895], by: walk, minutes: 10,
      how: "Leave by Market Street for the Old Town, or take the escalators up to Princes Street." }
  - { name: Edinburgh bus station, is: coach, at: [55.9555, -3.1912], by: walk, minutes: 12,
      how: "Coaches stop just off St Andrew Square, beside the tram." }
dishes:
  - { name: "haggis, neeps and tatties", for: meal, about: "Peppery sheep's offal and oatmeal with mashed swede and potato; a vegetarian kind is common." }
  - { name: Cullen skink, for: meal, about: "A thick soup of smoked haddock, potato and milk." }
  - { name: a fish supper, for: meal, about: "Haddock and chips, here with salt and a thin brown sauce." }
  - { name: a Scotch pie, for: snack, about: "Spiced mince in a straight-sided crust, eaten from the hand." }
  - { name: cranachan, for: snack, diets: [vegetarian], about: "Raspberries folded into cream with toasted oats, honey and whisky." }
  - { name: tablet, for: snack, diets: [vegetarian], about: "Like fudge, but harder, grainier and sweeter." }
  - { name: a single malt, for: drink, about: "Tell the bar whether you like smoke, and add a few drops of water." }
sights:
  - { name: Edinburgh Castle, is: castle, area: Old Town, at: [55.9486, -3.1985], fame: 5, minutes: 150, tags: [history, views], setting: mixed, price: 3, hours: "09:30-17:00; Apr-Sep 09:30-18:00; Jan 1 11:00-17:00", best: morning, kids: great, effort: moderate, book: advised,
      why: "Scotland's crown on a volcanic rock", about: "A working garrison with the royal regalia, a 12th-century chapel and vaults that held prisoners of war.", tip: "A gun is fired at 13:00 except on Sundays. Summer tickets sell out days ahead." }
  - { name: Royal Mile, aka: [High Street], is: quarter, area: Old Town, at: [55.9500, -3.1880], fame: 5, minutes: 75, tags: [history, architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "The spine of the medieval town", about: "Four streets run end to end from castle to palace, with dozens of narrow closes dropping off each side.", tip: "Step into Advocate's, Bakehouse and Dunbar's closes to escape the tartan shops." }
  - { name: Arthur's Seat, aka: [Holyrood Park], is: hike, area: Holyrood, at: [55.9512, -3.1695], fame: 5, minutes: 135, tags: [nature, views, adventure], setting: outdoor, price: 0, hours: "24/7", effort: hard, kids: great,
      why: "A 251-metre hill in the middle of town", about: "The path from Holyrood passes a ruined chapel and ends in a short rocky scramble.", tip: "Wear proper shoes, and expect far more wind on top." }
  - { name: National Museum of Scotland, is: museum, area: Old Town, at: [55.9472, -3.1895], fame: 4, minutes: 150, tags: [history, science, animals], setting: indoor, price: 0, hours: "10:00-17:00; Jan 1 12:00-17:00", kids: great,
      why: "Dolly the sheep and Lewis chessmen", about: "Scottish history, machines and wildlife open off a white iron hall like a birdcage." }
  - { name: Palace of Holyroodhouse, aka: [Holyrood Palace], is: palace, area: Holyrood, at: [55.9526, -3.1735], fame: 4, minutes: 100, tags: [history, architecture], setting: mixed, price: 3, hours: "Th-Mo 09:30-16:30; Apr-Oct Th-Mo 09:30-18:00; Jul 10-Sep 09:30-18:00; May 12-May 24,Jun 25-Jul 9 off", book: advised,
      why: "The rooms of Mary, Queen of Scots", about: "The King's Scottish residence includes the chamber where her secretary was stabbed and a roofless abbey.", tip: "It closes when royalty is staying, usually in mid-May and around the start of July." }
  - { name: Calton Hill, is: viewpoint, area: New Town, at: [55.9550, -3.1828], fame: 4, minutes: 50, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The skyline for five minutes' climb", about: "An unfinished Parthenon and an observatory look along Princes Street and out to the Forth." }
  - { name: St Giles' Cathedral, aka: [High Kirk of Edinburgh], is: church, area: Old Town, at: [55.9495, -3.1912], fame: 4, minutes: 35, tags: [history, religion, architecture], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 13:00-17:00; Jan 1,Jan 2 off",
      why: "John Knox's kirk, under a stone crown", about: "Look for the bagpiping angel among the carvings of the Thistle Chapel." }
  - { name: Royal Yacht Britannia, aka: [HMY Britannia], is: museum, area: Leith, at: [55.9821, -3.1773], fame: 4, minutes: 110, tags: [history], setting: mixed, price: 2, hours: "10:00-16:30; Apr-Oct 10:00-17:30; Jan 1 off", kids: great, book: advised,
      why: "The late Queen's home at sea", about: "Five decks, from her narrow bed to the crew's bunks and the polished engine room." }
  - { name: The Real Mary King's Close, aka: [Mary King's Close], is: activity, area: Old Town, at: [55.9500, -3.1905], fame: 4, minutes: 70, tags: [history], setting: indoor, price: 3, hours: "10:00-17:00; Apr-Oct 10:00-20:00", effort: moderate, book: required,
      why: "A 17th-century street, built over", about: "Costumed guides lead the way through homes sealed beneath the City Chambers.", tip: "Under-fives are not admitted." }
  - { name: Scottish National Gallery, aka: [National Galleries of Scotland], is: gallery, area: New Town, at: [55.9509, -3.1957], fame: 4, minutes: 90, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00; Jan 1 off",
      why: "The Skating Minister and the Monarch", about: "A compact collection of Titian, Velázquez and Vermeer, with Scottish rooms facing the gardens." }
  - { name: Victoria Street and Grassmarket, aka: [Victoria Street, Grassmarket], is: quarter, area: Old Town, at: [55.9483, -3.1942], fame: 4, minutes: 45, tags: [shopping, architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A curve of painted shopfronts", about: "A two-tier street winds down to the old place of execution, now lined with pubs." }
  - { name: Greyfriars Kirkyard, aka: [Greyfriars Bobby], is: landmark, area: Old Town, at: [55.9468, -3.1920], fame: 4, minutes: 35, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A loyal terrier and carved skulls", about: "Blackened tombs, the Covenanters' prison and some names that Harry Potter readers will know." }
  - { name: Princes Street Gardens, aka: [Scott Monument], is: park, area: New Town, at: [55.9510, -3.1990], fame: 4, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-17:00; Apr-Sep 07:00-19:00", kids: great, everyDay: true,
      why: "Lawns in a drained loch", about: "The valley under the castle has a turquoise fountain, a playground and Walter Scott's black spire." }
  - { name: Dean Village, aka: [Water of Leith Walkway], is: quarter, area: West End, at: [55.9523, -3.2178], fame: 4, minutes: 55, tags: [architecture, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "A milling hamlet down in a gorge", about: "Old granaries stand by a weir, and a riverside path leads on under Telford's bridge to Stockbridge." }
  - { name: Royal Botanic Garden, aka: [Royal Botanic Garden Edinburgh, The Botanics], is: garden, area: Stockbridge, at: [55.9645, -3.2120], fame: 3, minutes: 95, tags: [nature, views], setting: outdoor, price: 0, hours: "10:00-16:00; Feb,Oct 10:00-17:00; Mar-Sep 10:00-18:00; Jan 1 off", kids: great,
      why: "Rhododendrons, redwoods and a rockery", about: "Seventy acres with a Chinese hillside and a lawn that faces the whole Old Town." }
  - { name: Camera Obscura, aka: [Camera Obscura and World of Illusions], is: museum, area: Old Town, at: [55.9490, -3.1956], fame: 3, minutes: 100, tags: [science, views], setting: indoor, price: 3, hours: "09:30-19:00", kids: great, effort: moderate, book: advised,
      why: "Spy on the street with Victorian optics", about: "Five floors of mirrors and tricks lead up to a rooftop chamber that works best in bright weather." }
  - { name: Scotch Whisky Experience, is: activity, area: Old Town, at: [55.9488, -3.1959], fame: 3, minutes: 70, tags: [food], setting: indoor, price: 3, hours: "10:00-18:00", kids: dull, book: advised,
      why: "A first dram among 3,000 bottles", about: "A beginner's guide to the five whisky regions ends with a tasting." }
  - { name: Scottish National Portrait Gallery, is: gallery, area: New Town, at: [55.9555, -3.1936], fame: 3, minutes: 70, tags: [art, history, architecture], setting: indoor, price: 0, hours: "10:00-17:00; Jan 1 off",
      why: "Famous Scots under a starry ceiling", about: "A red Gothic palace whose entrance hall has a gilded procession of the nation's history." }
  - { name: Scottish Parliament, aka: [Scottish Parliament Building], is: landmark, area: Holyrood, at: [55.9521, -3.1750], fame: 3, minutes: 50, tags: [architecture, history], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:00; Dec 23-Jan 4 off", kids: dull,
      why: "Oak, granite and upturned boats", about: "Enric Miralles's much-argued building lets visitors into the debating chamber." }
  - { name: Dynamic Earth, aka: [Our Dynamic Earth], is: museum, area: Holyrood, at: [55.9506, -3.1745], fame: 2, minutes: 120, tags: [science, nature], setting: indoor, price: 3, hours: "We-Su 10:00-16:30; Apr-Oct 10:00-16:30; Dec 24 off", kids: great,
      why: "Touch an iceberg and feel a quake", about: "A walk through the planet's history under a white tent, with a planetarium." }
  - { name: Modern One, aka: [Scottish National Gallery of Modern Art], is: gallery, area: West End, at: [55.9509, -3.2277], fame: 2, minutes: 85, tags: [art], setting: mixed, price: 0, hours: "10:00-17:00; Jan 1 off",
      why: "Modern art behind a sculpted lawn", about: "A former school shows 20th-century and new work, with a sister gallery across the road." }
  - { name: Surgeons' Hall Museums, aka: [Surgeons' Hall], is: museum, area: Southside, at: [55.9467, -3.1853], fame: 3, minutes: 90, tags: [science, history], setting: indoor, price: 2, hours: "10:00-17:00; Dec 22-Jan 4 off", kids: no,
      why: "A pocketbook bound in Burke's skin", about: "Shelves of specimens and instruments tell of anaesthesia, antisepsis and body-snatching." }
  - { name: South Bridge Vaults tour, aka: [Edinburgh Vaults, Blair Street Vaults, Ghost tour], is: activity, area: Old Town, at: [55.9496, -3.1900], fame: 3, minutes: 80, tags: [history, adventure], setting: mixed, price: 3, hours: "18:00-22:00; Dec 24,Dec 31 off", best: evening, kids: no, effort: moderate, book: advised,
      why: "Ghost stories in candlelit arches", about: "Walks from the Mercat Cross descend into damp chambers where the poorest once lodged." }
  - { name: Sandy Bell's, is: nightlife, area: Old Town, at: [55.9459, -3.1913], fame: 3, minutes: 85, tags: [music, nightlife, local-life], setting: indoor, price: 1, hours: "17:00-24:00", best: evening, kids: no,
      why: "Folk sessions in a very small bar", about: "Musicians have gathered at the back table since the 1940s, usually from about nine." }
  - { name: The Stand Comedy Club, aka: [The Stand], is: show, area: New Town, at: [55.9560, -3.1920], fame: 2, minutes: 125, tags: [nightlife], setting: indoor, price: 2, hours: "Mo,Th-Sa 20:00-22:35; Dec 24,Jan 1 off", best: evening, kids: no, book: advised,
      why: "The Fringe's spirit, all year", about: "A low basement on York Place where the front row can touch the microphone." }
  - { name: Georgian House, aka: [The Georgian House], is: museum, area: New Town, at: [55.9526, -3.2081], fame: 2, minutes: 55, tags: [history, architecture], setting: indoor, price: 2, hours: "Mar-Oct 10:00-16:30",
      why: "Upstairs and downstairs in 1796", about: "A furnished home in Robert Adam's Charlotte Square, next door to the First Minister." }
  - { name: Gladstone's Land, is: museum, area: Old Town, at: [55.9494, -3.1937], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 2, hours: "Mar-Oct 10:00-15:00", effort: moderate,
      why: "Painted ceilings in a 1620s tenement", about: "Three floors are set out as a merchant's flat, a draper's and a boarding house." }
  - { name: Writers' Museum, aka: [Lady Stair's House], is: museum, area: Old Town, at: [55.9497, -3.1938], fame: 2, minutes: 35, tags: [history], setting: indoor, price: 0, hours: "10:00-17:00; Jan 1,Jan 2 off", kids: dull, effort: moderate,
      why: "Relics of Burns, Scott and Stevenson", about: "A desk, a rocking horse and a pair of riding boots, in a turreted house down a close." }
  - { name: Museum of Edinburgh, aka: [Huntly House], is: museum, area: Holyrood, at: [55.9514, -3.1795], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 0, hours: "10:00-17:00; Jan 1,Jan 2 off",
      why: "Bobby's collar and the New Town plan", about: "Creaking rooms of local history behind a yellow front on the Canongate." }
  - { name: Stockbridge and Circus Lane, aka: [Circus Lane, Stockbridge], is: quarter, area: Stockbridge, at: [55.9580, -3.2055], fame: 3, minutes: 55, tags: [local-life, shopping, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A flowery mews and basement shops", about: "Former stables curve below a church tower, near the bookshops and bars of St Stephen Street." }
  - { name: Stockbridge Market, is: market, area: Stockbridge, at: [55.9577, -3.2085], fame: 2, minutes: 40, tags: [food, local-life], setting: outdoor, price: 0, hours: "Su 10:00-16:00; Dec 27-Jan 7 off", best: morning,
      why: "Sunday paella and Scotch eggs", about: "Yellow-roofed stalls crowd a small garden beside the bridge." }
  - { name: Edinburgh Farmers' Market, is: market, area: Old Town, at: [55.9478, -3.2035], fame: 2, minutes: 35, tags: [food], setting: outdoor, price: 0, hours: "Sa 09:00-14:00; Dec 27-Jan 3 off", best: morning,
      why: "Venison and oatcakes below the crag", about: "Producers sell their own goods along Castle Terrace once a week." }
  - { name: The Shore, aka: [Leith Shore], is: quarter, area: Leith, at: [55.9760, -3.1700], fame: 3, minutes: 45, tags: [local-life, history, food], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Warehouses mirrored in the old harbour", about: "Pubs and restaurants line the quay where Mary, Queen of Scots landed in 1561." }
  - { name: Edinburgh Zoo, is: zoo, area: Corstorphine, at: [55.9423, -3.2688], fame: 3, minutes: 195, tags: [animals], setting: outdoor, price: 3, hours: "10:00-16:00; Mar,Oct 10:00-17:00; Apr-Sep 10:00-18:00", kids: great, effort: moderate,
      why: "A big penguin colony on a steep hill", about: "Koalas, chimpanzees and giraffes live on a slope with views of the Pentlands." }
  - { name: Portobello Beach, aka: [Portobello promenade], is: beach, area: Portobello, at: [55.9550, -3.1105], fame: 2, minutes: 90, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Two miles of sand and hardy swimmers", about: "A promenade of cafés and one amusement arcade faces the coast of Fife." }
  - { name: Craigmillar Castle, is: castle, area: Duddingston, at: [55.9258, -3.1407], fame: 2, minutes: 70, tags: [history, views], setting: outdoor, price: 1, hours: "Sa-We 10:00-16:00; Apr-Sep 10:00-16:30; Jan 1,Jan 2 off", kids: great, effort: moderate, daylight: true,
      why: "The other castle, with no crowds", about: "A well-preserved ruin full of stairs and dark corners, with two old yews in its court." }
  - { name: Dr Neil's Garden, is: garden, area: Duddingston, at: [55.9410, -3.1475], fame: 1, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "Mo-Fr 10:00-16:00",
      why: "Conifers and benches by a loch", about: "Two family doctors made it from rough church land below Arthur's Seat." }
  - { name: Johnnie Walker Princes Street, is: activity, area: New Town, at: [55.9502, -3.2074], fame: 2, minutes: 95, tags: [food, views], setting: indoor, price: 3, hours: "11:00-19:00; Jan 1 off", kids: no, book: advised,
      why: "Highballs matched to your taste", about: "A slick brand show in a former department store, with a roof bar facing the castle." }
  - { name: The Meadows, is: park, area: Southside, at: [55.9413, -3.1920], fame: 1, minutes: 40, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Cherry avenues and a big playground", about: "Flat common land where students picnic, pink with blossom in late April." }
  - { name: Museum on the Mound, is: museum, area: Old Town, at: [55.9502, -3.1932], fame: 1, minutes: 40, tags: [history], setting: indoor, price: 0, hours: "Tu-Fr 10:00-17:00; Sa 13:00-17:00; Dec 24-Jan 3 off", kids: great,
      why: "See a million pounds and crack a safe", about: "A few rooms about money in the basement of the Bank of Scotland." }
eateries:
  - { name: The Witchery, aka: [The Witchery by the Castle], area: Old Town, at: [55.9488, -3.1954], cuisine: [scottish], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: required, kids: dull,
      why: "Game by candlelight in oak panelling" }
  - { name: Oink, aka: [Oink Victoria Street], area: Old Town, at: [55.9486, -3.1941], cuisine: [sandwiches, scottish], price: 1, serves: [lunch], hours: "11:00-17:00",
      why: "Hog roast rolls until the pig runs out" }
  - { name: Howies Victoria Street, area: Old Town, at: [55.9487, -3.1932], cuisine: [scottish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:30,17:30-21:00", book: advised,
      why: "Cullen skink and haggis at fair prices" }
  - { name: Makars Mash Bar, area: Old Town, at: [55.9497, -3.1930], cuisine: [scottish], price: 2, serves: [lunch, dinner], diets: [vegetarian, gluten-free], hours: "12:00-21:30", kids: great, book: advised,
      why: "Pick a braise, then pick a mash" }
  - { name: Mums Great Comfort Food, aka: [Mums], area: Old Town, at: [55.9461, -3.1909], cuisine: [british], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00", kids: great,
      why: "Sausages and pies near the museum" }
  - { name: David Bann, area: Old Town, at: [55.9496, -3.1835], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-21:30",
      why: "Meat-free dining just off the Mile" }
  - { name: Mary's Milk Bar, area: Old Town, at: [55.9471, -3.1968], cuisine: [gelato], price: 1, serves: [snack], diets: [vegetarian], hours: "We-Su 12:00-18:00; Jan off", kids: great,
      why: "Odd ice creams under the castle" }
  - { name: Wedgwood, aka: [Wedgwood the Restaurant], area: Holyrood, at: [55.9509, -3.1830], cuisine: [scottish], price: 3, serves: [lunch, dinner], hours: "We-Su 12:00-14:00,18:00-21:30; Jan 2-Jan 25 off", book: advised,
      why: "Foraged herbs with Scottish meat" }
  - { name: Clarinda's Tearoom, area: Holyrood, at: [55.9522, -3.1780], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Tu-Su 10:00-16:00",
      why: "Scones, lace and flowered china" }
  - { name: Café Royal, area: New Town, at: [55.9537, -3.1905], cuisine: [scottish, seafood, pub], price: 3, serves: [lunch, dinner, drinks], hours: "12:00-21:30", kids: dull,
      why: "Oysters beneath tiled inventors" }
  - { name: The Dome, area: New Town, at: [55.9535, -3.1955], cuisine: [scottish, brasserie], price: 3, serves: [lunch, dinner, drinks], hours: "12:00-21:30", book: advised,
      why: "Lunch in a Victorian banking hall" }
  - { name: Dishoom Edinburgh, area: New Town, at: [55.9534, -3.1926], cuisine: [indian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "09:00-23:00",
      why: "Black dal on St Andrew Square" }
  - { name: Valvona & Crolla, area: New Town, at: [55.9588, -3.1833], cuisine: [italian, cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "Mo-Sa 09:30-16:30",
      why: "The café behind a deli of 1934" }
  - { name: The Scran & Scallie, area: Stockbridge, at: [55.9592, -3.2153], cuisine: [scottish, pub], price: 3, serves: [lunch, dinner], hours: "12:00-21:30", kids: great, book: advised,
      why: "Steak pie with a marrow bone in it" }
  - { name: Fishers Leith, aka: [Fishers], area: Leith, at: [55.9778, -3.1690], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "We-Su 12:00-21:00", book: advised,
      why: "Shellfish at the foot of a signal tower" }
  - { name: The Kitchin, area: Leith, at: [55.9770, -3.1727], cuisine: [scottish, fine-dining], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:30,18:00-22:00; Dec 22-Jan 14 off", book: required, kids: no,
      why: "Scallops and grouse in a whisky bond" }
  - { name: Teuchters Landing, area: Leith, at: [55.9775, -3.1715], cuisine: [scottish, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:00",
      why: "Stovies by the mug on the dock" }
  - { name: Mosque Kitchen, area: Southside, at: [55.9458, -3.1852], cuisine: [pakistani], price: 1, serves: [lunch, dinner], diets: [halal, vegetarian, vegan], hours: "12:00-21:30; Fr 14:00-21:30",
      why: "Curry and rice at student prices" }
  - { name: Kalpna, area: Southside, at: [55.9433, -3.1830], cuisine: [indian, vegetarian], price: 2, serves: [dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 17:30-21:30",
      why: "Gujarati thalis for over forty years" }
  - { name: The Sheep Heid Inn, area: Duddingston, at: [55.9418, -3.1487], cuisine: [british, pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-21:00", book: advised,
      why: "An old inn with a skittle alley" }
dayTrips:
  - name: Stirling
    at: [56.1200, -3.9400]
    by: train
    minutes: 65
    how: "Trains from Waverley run twice an hour and take about 50 minutes. The castle is a steep 20-minute walk."
    about: "The crossing point between Lowlands and Highlands, fought over by Wallace and Bruce."
    sights:
      - { name: Stirling Castle, is: castle, at: [56.1233, -3.9462], fame: 4, minutes: 150, tags: [history, architecture, views], setting: mixed, price: 2, hours: "09:30-17:00; Apr-Sep 09:30-18:00; Jan 1 11:00-17:00", kids: great, effort: moderate, book: advised,
          why: "The Stewarts' palace in full colour", about: "James V's apartments have been repainted and hung with newly woven unicorn tapestries." }
      - { name: National Wallace Monument, aka: [Wallace Monument], is: viewpoint, at: [56.1388, -3.9180], fame: 3, minutes: 95, tags: [history, views], setting: mixed, price: 2, hours: "10:00-16:00; Apr-Oct 09:30-17:00; Jan 1 off", effort: hard,
          why: "246 steps and a very long sword", about: "A Victorian tower on the crag above the battlefield of Stirling Bridge." }
      - { name: Church of the Holy Rude, is: church, at: [56.1208, -3.9445], fame: 2, minutes: 30, tags: [history, religion], setting: indoor, price: 1, hours: "May-Sep Mo-Sa 11:00-16:00",
          why: "Where a baby was crowned James VI", about: "The burgh's medieval kirk keeps its original oak roof." }
    eateries:
      - { name: The Portcullis, at: [56.1220, -3.9445], cuisine: [scottish, pub], price: 2, serves: [lunch, dinner], hours: "12:00-15:00,17:30-20:00",
          why: "Bar meals in the old grammar school" }
  - name: North Berwick
    at: [56.0585, -2.7200]
    by: train
    minutes: 50
    how: "Trains leave Waverley about hourly and take 35 minutes. Bus 120 continues to Tantallon."
    about: "A tidy seaside town with two beaches and an island white with gannets."
    sights:
      - { name: Scottish Seabird Centre, is: museum, at: [56.0613, -2.7175], fame: 3, minutes: 75, tags: [animals, nature], setting: mixed, price: 2, hours: "10:00-16:00; Apr-Aug 10:00-17:00", kids: great,
          why: "Steer cameras on the Bass Rock", about: "Live pictures come from the islands, and boats go out from the harbour in spring and summer." }
      - { name: Tantallon Castle, is: castle, at: [56.0562, -2.6506], fame: 3, minutes: 70, tags: [history, views], setting: outdoor, price: 1, hours: "Sa-We 10:00-16:00; Apr-Sep 10:00-16:30; Jan 1,Jan 2 off", kids: great, daylight: true,
          why: "A red wall across a sea cliff", about: "The Douglas stronghold held out until Cromwell's guns arrived in 1651." }
      - { name: North Berwick Law, is: hike, at: [56.0505, -2.7190], fame: 2, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: hard,
          why: "A steep cone with ponies on it", about: "The 187-metre summit carries a replica whale's jawbone." }
    eateries:
      - { name: Lobster Shack, at: [56.0615, -2.7180], cuisine: [seafood], price: 2, serves: [lunch], hours: "Jun-Aug 12:00-18:00; Apr,May,Sep Fr-Su 12:00-17:00",
          why: "Half a lobster in a box on the quay" }
  - name: Roslin
    aka: [Rosslyn]
    at: [55.8565, -3.1640]
    by: bus
    minutes: 55
    how: "Lothian bus 37 takes about 45 minutes from the Bridges. Check that it is going by way of Roslin."
    about: "A former mining village with a famous chapel on the lip of a wooded gorge."
    sights:
      - { name: Rosslyn Chapel, is: church, at: [55.8554, -3.1602], fame: 4, minutes: 80, tags: [architecture, history, religion], setting: indoor, price: 2, hours: "Mo-Sa 09:30-17:00; Su 12:00-16:45; Dec 24,Dec 31,Jan 1 off", book: advised,
          why: "Green men carved on every surface", about: "A family chapel begun in 1446, whose riddling stonework found fame through The Da Vinci Code." }
      - { name: Roslin Glen, aka: [Roslin Glen Country Park], is: hike, at: [55.8530, -3.1610], fame: 2, minutes: 75, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "Wild garlic under a cliff-top castle", about: "Muddy paths drop from the chapel to the North Esk and the ruins of gunpowder mills." }
