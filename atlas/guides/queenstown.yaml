name: Queenstown
aka: [Tāhuna]
depth: full
country: NZ
region: oceania
timeZone: Pacific/Auckland
at: [-45.0318, 168.6610]
categories: [adventure]
rhythm: nature
tagline: Jet boats, peaks and a long blue lake
expect: >-
  Queenstown is a compact resort on Lake Wakatipu that sells every way of falling, flying and speeding, with vineyards and gold-rush villages for the days between.
  Walkers come from November to April and skiers from late June to September. Beds and activities are dear, and the one road in jams at rush hour.
  Wind cancels flights and boats, so keep a day spare.
highlights: [The gondola and luge on Bob's Peak, A jet boat through the Shotover canyons, Waterfalls in Milford Sound, Pinot noir in Gibbston]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [3, 6]
climate:
  highC: [22, 22, 19, 15, 12, 8, 8, 10, 13, 16, 18, 20]
  lowC: [10, 10, 8, 5, 2, 0, -1, 0, 3, 4, 6, 9]
  rainDays: [8, 6, 7, 7, 9, 8, 7, 8, 8, 9, 8, 9]
closingDays: Dec 25 off
transport:
  mode: car
  kmh: 42
  accessMinutes: 8
  advice: >-
    The centre is ten minutes across on foot, and most activities include a shuttle. Orbus routes reach the airport, Arthurs Point and Arrowtown.
    A car helps for walks and wineries; drive on the left and carry chains in winter.
  links: [[Town centre, The Remarkables, car, 45], [Town centre, Kelvin Heights, car, 22], [Town centre, Coronet Peak, car, 28]]
areas:
  - { name: Town centre, at: [-45.0318, 168.6610], stay: true, about: "A few blocks of bars, booking offices and hotels around the bay." }
  - { name: Arthurs Point, at: [-44.9870, 168.6720], about: "A settlement above the Shotover gorge." }
  - { name: Arrowtown, at: [-44.9385, 168.8330], stay: true, about: "A gold-rush village that turns yellow and red in April." }
  - { name: Gibbston, at: [-45.0130, 168.9170], about: "Vineyards on ledges above the Kawarau River." }
  - { name: Kelvin Heights, aka: [Frankton], at: [-45.0400, 168.7200], about: "The far side of the lake's Frankton Arm, near the airport." }
  - { name: Closeburn, at: [-45.0560, 168.5600], about: "Coves and beech forest along the Glenorchy road." }
  - { name: Coronet Peak, at: [-44.9270, 168.7360], about: "The nearest ski mountain, up a sealed road." }
  - { name: The Remarkables, at: [-45.0540, 168.8140], about: "The jagged range that fills the view from town." }
hubs:
  - { name: Queenstown Airport, is: airport, code: ZQN, at: [-45.0218, 168.7393], by: bus, minutes: 30, how: "Orbus route 1 runs to the centre about every 15 minutes." }
  - { name: Athol Street coach stop, is: coach, at: [-45.0308, 168.6620], by: walk, minutes: 5, how: "Long-distance coaches stop in the centre; check your ticket for the stand." }
dishes:
  - { name: merino lamb, for: meal, about: "Lean high-country lamb, often slow-roasted as a shoulder to share." }
  - { name: blue cod and chips, for: meal, about: "The sweet white fish of the southern coast, in batter." }
  - { name: a venison pie, for: snack, about: "The bakery staple, filled with farmed or wild deer." }
  - { name: cheese rolls, for: snack, about: "Sliced bread rolled round cheese and onion, toasted and buttered." }
  - { name: Central Otago pinot noir, for: drink, about: "Dark-fruited red from some of the world's southernmost vines." }
sights:
  - { name: Skyline Gondola and Luge, aka: [Skyline Queenstown, Bob's Peak], is: ride, area: Town centre, at: [-45.0283, 168.6562], fame: 5, minutes: 150, tags: [views, adventure], setting: mixed, price: 3, hours: "10:00-19:00", kids: great, daylight: true, everyDay: true,
      why: "The lake view, then downhill carts", about: "A steep cable car climbs 450 metres to a terrace and concrete luge tracks." }
  - { name: Shotover Jet, is: boat, area: Arthurs Point, at: [-44.9868, 168.6710], fame: 5, minutes: 60, tags: [adventure], setting: outdoor, price: 4, hours: "09:30-16:00", kids: great, book: advised,
      why: "Full spins between canyon walls", about: "Twenty-five minutes at speed in very shallow water.", tip: "Children must be at least five years old and one metre tall." }
  - { name: Kawarau Bridge Bungy, aka: [Kawarau Gorge Suspension Bridge], is: activity, area: Gibbston, at: [-45.0089, 168.8996], fame: 4, minutes: 75, tags: [adventure], setting: outdoor, price: 4, hours: "09:30-16:30", book: advised,
      why: "Where commercial bungy began in 1988", about: "Jumpers drop 43 metres from an 1880 bridge, and watching costs nothing." }
  - { name: TSS Earnslaw to Walter Peak, aka: [TSS Earnslaw], is: boat, area: Town centre, at: [-45.0338, 168.6578], fame: 5, minutes: 210, tags: [history, views, animals], setting: mixed, price: 4, hours: "11:00-14:30,15:00-18:30", kids: great, book: advised,
      why: "A 1912 steamer to a sheep station", about: "Look into the engine room on the way across, then watch the dogs work.", tip: "Another boat stands in during the steamer's winter overhaul." }
  - { name: Buckingham Street, is: quarter, area: Arrowtown, at: [-44.9385, 168.8325], fame: 4, minutes: 60, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Arrowtown's gold-rush main street", about: "Timber shopfronts give way to a row of miners' cottages under old trees." }
  - { name: Queenstown Gardens, is: garden, area: Town centre, at: [-45.0360, 168.6615], fame: 4, minutes: 55, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Roses and frisbee golf on a headland", about: "A Victorian park with a lakeside loop under tall firs." }
  - { name: Queenstown Bay waterfront, aka: [Marine Parade], is: viewpoint, area: Town centre, at: [-45.0335, 168.6608], fame: 4, minutes: 35, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Last light on Cecil and Walter Peaks", about: "A pebble beach and a low wall where the town eats its takeaways." }
  - { name: Onsen Hot Pools, is: spa, area: Arthurs Point, at: [-44.9835, 168.6865], fame: 4, minutes: 75, tags: [wellness, views], setting: mixed, price: 4, hours: "09:00-23:00", best: evening, book: required, kids: no,
      why: "A cedar tub above the river", about: "Private rooms open to the Shotover valley and are lit by lanterns after dark." }
  - { name: Gibbston Valley Winery, is: activity, area: Gibbston, at: [-45.0118, 168.9155], fame: 4, minutes: 75, tags: [food], setting: indoor, price: 2, hours: "10:00-17:00", kids: dull, book: advised,
      why: "Pinot tasted in a schist cave", about: "The valley's pioneer estate runs short tours of its vines and barrel cellar." }
  - { name: Queenstown Hill Time Walk, is: hike, area: Town centre, at: [-45.0275, 168.6675], fame: 4, minutes: 150, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: hard,
      why: "The whole basin for a stiff climb", about: "A track rises through conifers to the Basket of Dreams sculpture and open tussock." }
  - { name: Kiwi Park, aka: [Kiwi Birdlife Park], is: zoo, area: Town centre, at: [-45.0280, 168.6570], fame: 3, minutes: 90, tags: [animals], setting: mixed, price: 3, hours: "09:30-17:00", kids: great,
      why: "Kiwi feeding in darkened houses", about: "A family-run sanctuary that also keeps kea and tuatara." }
  - { name: Arrowtown Chinese Settlement, is: ruins, area: Arrowtown, at: [-44.9372, 168.8280], fame: 3, minutes: 35, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The huts of the Cantonese miners", about: "Restored shelters and Ah Lum's store line a path beside Bush Creek." }
  - { name: Lakes District Museum, is: museum, area: Arrowtown, at: [-44.9387, 168.8342], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "09:00-16:00", kids: great,
      why: "Goldfield life, and pans for hire", about: "An old bank and its stables hold a recreated street and schoolroom." }
  - { name: Bob's Cove Track, is: hike, area: Closeburn, at: [-45.0690, 168.5120], fame: 3, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, kids: great,
      why: "Green water and an old lime kiln", about: "A short forest walk leads to a jetty and up to Picnic Point." }
  - { name: Moke Lake, is: hike, area: Closeburn, at: [-44.9965, 168.5720], fame: 3, minutes: 130, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Still water among bare hills", about: "A six-kilometre loop starts from the campsite at the end of a gravel road." }
  - { name: Ben Lomond Track, is: hike, area: Town centre, at: [-45.0283, 168.6560], fame: 3, minutes: 360, tags: [adventure, views, nature], setting: outdoor, price: 3, hours: "Nov 15-Apr 09:30-19:00", effort: hard, kids: no,
      why: "A 1,748-metre summit from town", about: "From the top of the gondola it is another thousand metres up, with Mount Aspiring in view.", tip: "There is no water or shelter on the ridge." }
  - { name: Coronet Peak ski area, is: activity, area: Coronet Peak, at: [-44.9270, 168.7360], fame: 3, minutes: 300, tags: [sport, adventure], setting: outdoor, price: 4, hours: "Jun 25-Sep 15 09:00-16:00", effort: hard,
      why: "Rolling pistes close to town", about: "New Zealand's first commercial ski field suits intermediates best." }
  - { name: The Remarkables ski area, is: activity, area: The Remarkables, at: [-45.0540, 168.8140], fame: 3, minutes: 300, tags: [sport, adventure], setting: outdoor, price: 4, hours: "Jun 25-Sep 09:00-16:00", effort: hard, kids: great,
      why: "A sunny bowl for learning to ski", about: "Broad nursery slopes lie under steep chutes, reached by ski bus or a winding road." }
  - { name: Lake Hayes Walkway, is: hike, area: Arrowtown, at: [-44.9675, 168.8130], fame: 2, minutes: 130, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: moderate,
      why: "Reflections and crested grebes", about: "Eight kilometres of gravel path circle a lake fringed with willows." }
  - { name: Deer Park Heights, is: nature, area: Kelvin Heights, at: [-45.0375, 168.7120], fame: 3, minutes: 110, tags: [animals, views], setting: outdoor, price: 3, hours: "08:00-17:00", kids: great, book: required,
      why: "Feed goats on a film-set hilltop", about: "A private road winds among deer and Highland cattle; entry is by car, booked online." }
  - { name: Queenstown Market, is: market, area: Town centre, at: [-45.0326, 168.6592], fame: 2, minutes: 40, tags: [shopping, art], setting: outdoor, price: 0, hours: "Sa 09:30-15:30", best: morning,
      why: "Saturday crafts by the wharf", about: "South Island makers sell wool, wood and greenstone in Earnslaw Park." }
  - { name: Milford Galleries, is: gallery, area: Town centre, at: [-45.0333, 168.6622], fame: 2, minutes: 30, tags: [art], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:00", kids: dull,
      why: "Leading New Zealand painters", about: "A dealer gallery on Earl Street showing painting, glass and sculpture." }
  - { name: Steamer Wharf bars, is: nightlife, area: Town centre, at: [-45.0336, 168.6572], fame: 3, minutes: 90, tags: [nightlife], setting: mixed, price: 2, hours: "16:00-24:00", best: evening, kids: no,
      why: "Drinks and heaters on the lake edge", about: "A boardwalk of beer and cocktail bars beside the steamer's berth." }
eateries:
  - { name: Fergburger, area: Town centre, at: [-45.0317, 168.6595], cuisine: [burgers], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "08:00-02:00", kids: great, why: "The burger with the permanent queue" }
  - { name: Fergbaker, area: Town centre, at: [-45.0316, 168.6596], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "07:00-22:00", why: "Venison and pork belly pies" }
  - { name: Botswana Butchery, area: Town centre, at: [-45.0338, 168.6618], cuisine: [steak], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "Lamb shoulder by the cottage fire" }
  - { name: The Cow, area: Town centre, at: [-45.0317, 168.6607], cuisine: [pizza, italian], price: 2, serves: [dinner], diets: [vegetarian], hours: "17:00-22:00", kids: great, why: "Spaghetti in an old milking shed" }
  - { name: Flame Bar & Grill, area: Town centre, at: [-45.0335, 168.6571], cuisine: [grill], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "Long racks of ribs over the water" }
  - { name: Blue Kanu, area: Town centre, at: [-45.0328, 168.6622], cuisine: [pacific, asian], price: 3, serves: [dinner], hours: "17:00-22:00", book: advised, why: "Polynesian and Asian plates to share" }
  - { name: Vudu Cafe & Larder, area: Town centre, at: [-45.0324, 168.6600], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "07:30-15:00", why: "Brunch and a cabinet full of cake" }
  - { name: Joe's Garage, area: Town centre, at: [-45.0323, 168.6621], cuisine: [cafe], price: 2, serves: [breakfast, lunch], hours: "07:00-14:00", why: "Eggs and coffee before the slopes" }
  - { name: Patagonia Chocolates, area: Town centre, at: [-45.0328, 168.6602], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "10:00-20:00", kids: great, why: "Dulce de leche cones on the lakefront" }
  - { name: The Bunker, area: Town centre, at: [-45.0316, 168.6610], cuisine: [new-zealand], price: 4, serves: [dinner], hours: "17:30-22:00", book: advised, kids: dull, why: "Game behind a plain door in Cow Lane" }
  - { name: Pedro's House of Lamb, area: Town centre, at: [-45.0262, 168.6605], cuisine: [spanish], price: 2, serves: [lunch, dinner], hours: "12:00-20:00", why: "Roast shoulder and potatoes to take away" }
  - { name: The Boat Shed, area: Kelvin Heights, at: [-45.0183, 168.7170], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-15:00", why: "Lunch in the old shipping office" }
  - { name: Provisions of Arrowtown, area: Arrowtown, at: [-44.9392, 168.8353], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:30-15:00", why: "Sticky buns in a cottage garden" }
  - { name: The Fork and Tap, area: Arrowtown, at: [-44.9389, 168.8346], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-21:00", kids: great, why: "A stone pub with a family garden" }
  - { name: Gibbston Tavern, area: Gibbston, at: [-45.0265, 168.9545], cuisine: [pub, pizza], price: 2, serves: [lunch], diets: [vegetarian], hours: "11:30-18:00", why: "Pizza on the grass between tastings" }
  - { name: Canyon Brewing, area: Arthurs Point, at: [-44.9866, 168.6713], cuisine: [pub], price: 2, serves: [lunch, drinks], hours: "12:00-17:00", why: "House beer above the jet boats" }
dayTrips:
  - { name: Milford Sound, aka: [Piopiotahi], at: [-44.6700, 167.9260], by: car, minutes: 240, around: car, how: "It is over four hours each way, a 13-hour day with stops, so leave by 7, fly, or sleep in Te Anau. Avalanche risk can shut the road from May to November.", about: "A fiord with kilometre-high walls, at the end of a mountain road.",
      sights: [
        { name: Milford Sound cruise, is: boat, at: [-44.6683, 167.9270], fame: 5, minutes: 120, tags: [nature, views, animals], setting: mixed, price: 4, hours: "09:00-16:30", book: required, everyDay: true, kids: great, why: "Under Mitre Peak to the Tasman Sea", about: "Boats pass fur seals and nose into Stirling Falls; rain multiplies the waterfalls." },
        { name: Milford Foreshore Walk, is: nature, at: [-44.6717, 167.9245], fame: 3, minutes: 25, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", why: "The postcard view from the shore", about: "A flat loop through beech forest to the tidal flats.", tip: "Put on sandfly repellent before opening the car door." } ] }
  - { name: Glenorchy, at: [-44.8500, 168.3850], by: car, minutes: 50, around: car, how: "Follow the lake road west, stopping at Bennetts Bluff.", about: "A hamlet among braided rivers at the head of the lake.",
      sights: [
        { name: Glenorchy Wharf, is: viewpoint, at: [-44.8508, 168.3815], fame: 4, minutes: 30, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "The red shed under the mountains", about: "Steamers landed everything here until the road came in 1962." },
        { name: Glenorchy Lagoon Walkway, is: hike, at: [-44.8467, 168.3845], fame: 3, minutes: 90, tags: [nature], setting: outdoor, price: 0, hours: "24/7", why: "Boardwalks and black swans", about: "A level wetland circuit looks up to Mount Earnslaw." } ] }
  - { name: Wānaka, aka: [Wanaka], at: [-44.6950, 169.1360], by: car, minutes: 70, around: car, how: "Cross the Crown Range by Cardrona, with chains in winter.", about: "A calmer lake town over the hill.",
      sights: [
        { name: That Wānaka Tree, is: viewpoint, at: [-44.6983, 169.1175], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "A lone willow standing in the lake", about: "It grew from a fence post, a short stroll along Roys Bay." },
        { name: Puzzling World, is: theme-park, at: [-44.6970, 169.1616], fame: 3, minutes: 100, tags: [science], setting: mixed, price: 2, hours: "09:00-16:30", kids: great, why: "Tilted rooms and a two-level maze", about: "A homemade park of optical tricks, going since 1973." },
        { name: Mount Iron Track, is: hike, at: [-44.6968, 169.1560], fame: 3, minutes: 90, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate, why: "Two lakes from one small hill", about: "A loop climbs 240 metres over a knoll scraped by glaciers." } ],
      eateries: [ { name: Cardrona Hotel, at: [-44.8812, 169.0040], cuisine: [pub], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "An 1863 inn on the road over" } ] }
