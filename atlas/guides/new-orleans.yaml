name: New Orleans
aka: [NOLA, La Nouvelle-Orléans, The Big Easy]
depth: full
country: US
region: north-america
timeZone: America/Chicago
at: [29.9560, -90.0670]
categories: [city]
tagline: Brass bands, balconies and gumbo
expect: >-
  New Orleans is a French, Spanish and African port on a bend of the Mississippi, with its own cooking and live music every night.
  The old quarters are flat and walkable, on broken pavements. June to September is stifling and brings a risk of hurricanes, while Mardi Gras and Jazz Fest multiply room rates.
  Bourbon Street is the least of it. After dark keep to busy streets or take a taxi.
highlights: [Club-hopping on Frenchmen Street, Beignets by Jackson Square, The St Charles streetcar under the oaks, Alligators in a cypress swamp]
bestMonths: [2, 3, 4, 10, 11, 12]
nights: [3, 4]
climate:
  highC: [17, 19, 23, 26, 30, 32, 33, 33, 31, 27, 22, 18]
  lowC: [8, 10, 13, 16, 21, 24, 25, 25, 23, 18, 12, 9]
  rainDays: [8, 7, 7, 6, 6, 11, 12, 12, 8, 5, 6, 8]
closingDays: Dec 25 off
transport:
  mode: taxi
  kmh: 24
  accessMinutes: 8
  advice: >-
    Walk the Quarter and use ride apps beyond it. The streetcars are slow but pleasant, and a Jazzy Pass in the Le Pass app covers them, the buses and the ferry.
    On Mardi Gras itself nearly all museums close and traffic stops.
  links: [[French Quarter, Garden District, tram, 35], [Warehouse District, Garden District, tram, 25]]
areas:
  - { name: French Quarter, aka: [Vieux Carré], at: [29.9580, -90.0650], stay: true, about: "The colonial grid, quieter towards Esplanade Avenue." }
  - { name: Warehouse District, aka: [Central Business District], at: [29.9450, -90.0690], stay: true, about: "Museums, galleries and newer hotels." }
  - { name: Marigny, aka: [Bywater], at: [29.9640, -90.0500], stay: true, about: "Brightly painted cottages downriver." }
  - { name: Tremé, at: [29.9660, -90.0720], about: "The old neighbourhood of free people of colour, and of brass bands." }
  - { name: Garden District, at: [29.9290, -90.0840], stay: true, about: "The American merchants' mansions." }
  - { name: Uptown, at: [29.9320, -90.1200], about: "Universities and oak-lined streets at the river's bend." }
  - { name: Mid-City, aka: [City Park], at: [29.9830, -90.0940], about: "A bayou and a great park towards the lake." }
hubs:
  - { name: Louis Armstrong Airport, is: airport, code: MSY, at: [29.9965, -90.2560], by: taxi, minutes: 30, how: "Taxis charge a flat fare to the centre; the 202 express bus is cheap but infrequent." }
  - { name: Union Passenger Terminal, is: station, at: [29.9461, -90.0786], by: taxi, minutes: 10, how: "Amtrak and Greyhound share it, a short ride from the Quarter." }
dishes:
  - { name: gumbo, for: meal, about: "A dark stew of seafood, or chicken and sausage, over rice." }
  - { name: a po'boy, for: meal, about: "Fried shrimp or roast beef in light French bread; dressed means with salad." }
  - { name: red beans and rice, for: meal, about: "Simmered with pork, and traditional on Mondays." }
  - { name: boiled crawfish, for: meal, about: "Peppery and sold by the pound from February to May." }
  - { name: beignets, for: snack, diets: [vegetarian], about: "Square doughnuts under a drift of icing sugar." }
  - { name: a Sazerac, for: drink, about: "Rye and Peychaud's bitters in a glass rinsed with absinthe." }
sights:
  - { name: Jackson Square, is: square, area: French Quarter, at: [29.9574, -90.0629], fame: 5, minutes: 35, tags: [history, music, local-life], setting: outdoor, price: 0, hours: "08:00-18:00", everyDay: true,
      why: "Brass bands and tarot readers", about: "Painters hang their work on the railings of the French parade ground." }
  - { name: Royal Street, is: quarter, area: French Quarter, at: [29.9585, -90.0645], fame: 5, minutes: 75, tags: [architecture, shopping, music], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The Quarter's best iron galleries", about: "Antique shops and buskers give way to quiet houses hung with ferns." }
  - { name: Frenchmen Street, is: nightlife, area: Marigny, at: [29.9640, -90.0578], fame: 5, minutes: 130, tags: [music, nightlife], setting: mixed, price: 2, hours: "17:00-02:00", best: evening, kids: no,
      why: "A band behind every door", about: "The Spotted Cat, d.b.a. and Snug Harbor share one block; bring cash for the tip bucket." }
  - { name: National WWII Museum, is: museum, area: Warehouse District, at: [29.9430, -90.0703], fame: 5, minutes: 230, tags: [history], setting: indoor, price: 3, hours: "09:00-17:00; Dec 24 off",
      why: "America's war, in several pavilions", about: "It stands here because the D-Day landing craft were built in the city." }
  - { name: Garden District mansions, is: quarter, area: Garden District, at: [29.9295, -90.0835], fame: 4, minutes: 85, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Columns and magnolias, block on block", about: "Prytania, Coliseum and First Streets have the grandest houses." }
  - { name: Preservation Hall, is: show, area: French Quarter, at: [29.9583, -90.0654], fame: 4, minutes: 60, tags: [music, history], setting: indoor, price: 3, hours: "19:10-20:20,20:25-21:35", best: evening, book: required,
      why: "Traditional jazz, with no bar or mics", about: "Short sets are played to a few benches, and all ages are welcome." }
  - { name: St Louis Cathedral, is: church, area: French Quarter, at: [29.9580, -90.0637], fame: 4, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "09:30-16:00; Su 12:30-16:00",
      why: "Three spires over the old square", about: "Catholics have worshipped on this spot since the 1720s; restoration may hide parts of it." }
  - { name: St Charles streetcar, is: ride, area: Warehouse District, at: [29.9530, -90.0700], fame: 4, minutes: 90, tags: [history, architecture], setting: mixed, price: 1, hours: "07:00-22:00", kids: great, daylight: true, everyDay: true,
      why: "Mahogany seats and open windows", about: "Green cars of the 1920s sway uptown beneath oaks hung with beads." }
  - { name: Bourbon Street, is: nightlife, area: French Quarter, at: [29.9580, -90.0662], fame: 4, minutes: 55, tags: [nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: no,
      why: "Neon, cover bands and plastic cups", about: "Walk it once and finish by candlelight at Lafitte's Blacksmith Shop." }
  - { name: Steamboat Natchez, is: boat, area: French Quarter, at: [29.9548, -90.0625], fame: 4, minutes: 150, tags: [music, views, history], setting: mixed, price: 3, hours: "10:50-13:40,13:50-16:40", kids: great, book: advised,
      why: "A paddle wheel and a jazz trio", about: "Two-hour cruises pass the working port, sometimes on her sister boat." }
  - { name: St Louis Cemetery No. 1, is: landmark, area: Tremé, at: [29.9597, -90.0710], fame: 4, minutes: 60, tags: [history, religion], setting: outdoor, price: 2, hours: "09:00-16:00", book: required, best: morning,
      why: "Oven tombs and Marie Laveau", about: "Entry is only with the official tour from Basin Street Station." }
  - { name: City Park, is: park, area: Mid-City, at: [29.9850, -90.0960], fame: 4, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "06:00-21:00", kids: great, everyDay: true,
      why: "Moss-hung oaks centuries old", about: "Lagoons, swan boats and a quieter Café du Monde lie near the south entrance." }
  - { name: French Market, is: market, area: French Quarter, at: [29.9608, -90.0585], fame: 3, minutes: 45, tags: [shopping, food], setting: mixed, price: 0, hours: "10:00-17:00", best: morning,
      why: "Pralines, hot sauce and masks", about: "Open sheds stretch along a trading place in use since 1791." }
  - { name: Besthoff Sculpture Garden, is: garden, area: Mid-City, at: [29.9868, -90.0948], fame: 3, minutes: 60, tags: [art, nature], setting: outdoor, price: 0, hours: "10:00-17:00",
      why: "Nearly a hundred works round a lagoon", about: "A Louise Bourgeois spider lurks among the pines and live oaks." }
  - { name: New Orleans Museum of Art, is: gallery, area: Mid-City, at: [29.9864, -90.0934], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu,Th-Su 10:00-17:00; We 12:00-19:00",
      why: "What Degas painted on his visit", about: "French pictures, glass and African art fill a 1911 temple." }
  - { name: The Cabildo, is: museum, area: French Quarter, at: [29.9576, -90.0640], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "Where Louisiana changed hands in 1803", about: "The Spanish town hall keeps a death mask of Napoleon." }
  - { name: The Presbytère, is: museum, area: French Quarter, at: [29.9583, -90.0634], fame: 3, minutes: 65, tags: [history, local-life], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "Katrina downstairs, Carnival above", about: "Fats Domino's flood-wrecked piano is among the exhibits." }
  - { name: Historic New Orleans Collection, is: museum, area: French Quarter, at: [29.9567, -90.0657], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Sa 09:30-16:30; Su 10:30-16:30",
      why: "Free history round a Creole courtyard", about: "Scholarly changing shows occupy a merchant's house of 1816." }
  - { name: Mardi Gras World, is: museum, area: Warehouse District, at: [29.9350, -90.0615], fame: 3, minutes: 80, tags: [art, local-life], setting: indoor, price: 3, hours: "09:00-17:30", kids: great,
      why: "Next year's floats being carved", about: "Tours wander a warehouse of giant heads, with a slice of king cake." }
  - { name: Louis Armstrong Park, aka: [Congo Square], is: park, area: Tremé, at: [29.9620, -90.0680], fame: 3, minutes: 35, tags: [music, history], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "Congo Square, a root of jazz", about: "Enslaved people gathered in its corner on Sundays to drum and trade." }
  - { name: Magazine Street, is: quarter, area: Garden District, at: [29.9245, -90.0860], fame: 3, minutes: 70, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "10:00-18:00",
      why: "Costumes, antiques and porch cafés", about: "The liveliest stretch runs from Washington Avenue to Louisiana." }
  - { name: Audubon Aquarium and Insectarium, is: aquarium, area: French Quarter, at: [29.9505, -90.0630], fame: 3, minutes: 120, tags: [animals], setting: indoor, price: 3, hours: "10:00-17:00", kids: great,
      why: "Gulf sharks and a butterfly room", about: "The big tank is built round the legs of a mock oil rig." }
  - { name: Audubon Zoo, is: zoo, area: Uptown, at: [29.9237, -90.1310], fame: 3, minutes: 160, tags: [animals], setting: outdoor, price: 3, hours: "Th-Mo 10:00-17:00", kids: great,
      why: "A Louisiana swamp with a houseboat", about: "Black bears and alligators live alongside the usual elephants and apes." }
  - { name: Audubon Park, is: park, area: Uptown, at: [29.9335, -90.1235], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "06:00-21:00", everyDay: true,
      why: "Whistling ducks and a shaded loop", about: "Step off the streetcar opposite Tulane University." }
  - { name: New Orleans Jazz Museum, is: museum, area: French Quarter, at: [29.9614, -90.0578], fame: 3, minutes: 55, tags: [music, history], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "Armstrong's first cornet", about: "The old US Mint often has an afternoon concert." }
  - { name: Backstreet Cultural Museum, is: museum, area: Tremé, at: [29.9665, -90.0705], fame: 3, minutes: 45, tags: [local-life, art], setting: indoor, price: 2, hours: "Tu-Sa 10:00-16:00",
      why: "Mardi Gras Indian suits up close", about: "Each takes a year of hand beading, as the founder's family explains." }
  - { name: Pharmacy Museum, aka: [New Orleans Pharmacy Museum], is: museum, area: French Quarter, at: [29.9560, -90.0648], fame: 3, minutes: 40, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Sa 10:00-16:30",
      why: "Leech jars and love potions", about: "The country's first licensed chemist opened this shop in 1823." }
  - { name: Sazerac House, is: museum, area: Warehouse District, at: [29.9518, -90.0672], fame: 3, minutes: 75, tags: [food, history], setting: indoor, price: 0, hours: "Tu-Su 11:00-17:00", book: advised, kids: no,
      why: "Cocktail history with free samples", about: "A distiller's three-floor showroom includes a working still." }
  - { name: Ogden Museum of Southern Art, is: gallery, area: Warehouse District, at: [29.9437, -90.0713], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "The South's self-taught visionaries", about: "Clementine Hunter hangs alongside strong documentary photography." }
  - { name: Hermann-Grima House, is: museum, area: French Quarter, at: [29.9570, -90.0675], fame: 2, minutes: 60, tags: [history, architecture], setting: indoor, price: 2, hours: "We-Mo 10:00-16:00", book: advised, kids: dull,
      why: "Town slavery in an 1831 household", about: "Hourly tours go from the parlours to the open-hearth kitchen." }
  - { name: Historic Voodoo Museum, is: museum, area: French Quarter, at: [29.9599, -90.0639], fame: 2, minutes: 30, tags: [religion, history], setting: indoor, price: 1, hours: "10:00-18:00",
      why: "Two dim rooms of working altars", about: "Visitors leave coins and notes among the dolls and gris-gris." }
  - { name: Algiers Point ferry, is: boat, area: French Quarter, at: [29.9497, -90.0628], fame: 2, minutes: 75, tags: [views, local-life], setting: outdoor, price: 1, hours: "07:00-20:30", kids: great, best: sunset,
      why: "Cross the Mississippi for small change", about: "The levee on the far side looks back at the cathedral." }
  - { name: Moon Walk, aka: [Woldenberg Park], is: viewpoint, area: French Quarter, at: [29.9565, -90.0612], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "06:00-22:00", everyDay: true,
      why: "Ships passing above street level", about: "Steps on the levee lead down to the brown river." }
  - { name: Crescent Park and Bywater, is: park, area: Marigny, at: [29.9615, -90.0425], fame: 2, minutes: 65, tags: [views, architecture], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "A rusty arch and shotgun houses", about: "Cross the steep Piety Street bridge and return along Royal Street." }
  - { name: Carousel Bar, is: nightlife, area: French Quarter, at: [29.9542, -90.0680], fame: 2, minutes: 55, tags: [nightlife, history], setting: indoor, price: 2, hours: "11:00-24:00", best: evening, kids: no,
      why: "Bar stools that slowly revolve", about: "The Vieux Carré cocktail was invented at the Hotel Monteleone." }
  - { name: Maple Leaf Bar, is: nightlife, area: Uptown, at: [29.9490, -90.1322], fame: 2, minutes: 120, tags: [music, nightlife], setting: indoor, price: 2, hours: "20:00-01:00", best: evening, kids: no,
      why: "Funk and piano under pressed tin", about: "A narrow Oak Street room where locals go to dance." }
  - { name: Louisiana Children's Museum, is: museum, area: Mid-City, at: [29.9895, -90.0935], fame: 2, minutes: 120, tags: [science], setting: mixed, price: 2, hours: "We-Sa 09:30-16:30; Su 11:30-16:30", kids: great,
      why: "A thirty-metre Mississippi to splash in", about: "It suits children up to about eight." }
eateries:
  - { name: Café du Monde, area: French Quarter, at: [29.9575, -90.0618], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:30-23:00", kids: great, why: "Beignets and chicory coffee since 1862" }
  - { name: Commander's Palace, area: Garden District, at: [29.9287, -90.0843], cuisine: [creole], price: 4, serves: [lunch, dinner], hours: "18:00-21:30; Th-Su 11:30-14:00,18:00-21:30", book: required, kids: dull, why: "Turtle soup in a turquoise mansion", tip: "Men need a collared shirt, and shorts are refused." }
  - { name: Galatoire's, area: French Quarter, at: [29.9550, -90.0690], cuisine: [creole], price: 4, serves: [lunch, dinner], hours: "Tu-Su 12:00-21:00", kids: dull, why: "Shrimp rémoulade, jackets required" }
  - { name: Dooky Chase's, area: Tremé, at: [29.9682, -90.0784], cuisine: [creole], price: 3, serves: [lunch, dinner], hours: "Tu-Th 11:00-15:00; Fr 11:00-15:00,17:30-21:00; Sa 17:30-21:00", book: advised, why: "The gumbo that fed civil rights leaders" }
  - { name: Napoleon House, area: French Quarter, at: [29.9558, -90.0650], cuisine: [creole], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:00", why: "Warm muffulettas and peeling plaster" }
  - { name: Acme Oyster House, area: French Quarter, at: [29.9543, -90.0689], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Oysters charred in garlic butter" }
  - { name: Gumbo Shop, area: French Quarter, at: [29.9577, -90.0646], cuisine: [creole], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00", kids: great, why: "All the classics, just off the square" }
  - { name: Brennan's, area: French Quarter, at: [29.9561, -90.0666], cuisine: [creole], price: 4, serves: [breakfast, lunch, dinner], hours: "09:00-14:00,18:00-21:30", book: advised, why: "Bananas Foster flamed at breakfast" }
  - { name: Coop's Place, area: French Quarter, at: [29.9604, -90.0599], cuisine: [cajun], price: 2, serves: [lunch, dinner], hours: "Th-Mo 11:00-22:00", kids: no, why: "Rabbit jambalaya in a surly bar" }
  - { name: Cochon, area: Warehouse District, at: [29.9421, -90.0673], cuisine: [cajun], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", book: advised, why: "Boudin and wood-roasted pork" }
  - { name: Pêche, area: Warehouse District, at: [29.9450, -90.0691], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", book: advised, why: "Whole Gulf fish from the hearth" }
  - { name: Mother's, area: Warehouse District, at: [29.9488, -90.0673], cuisine: [creole], price: 2, serves: [breakfast, lunch, dinner], hours: "07:00-22:00", why: "Ham and beef debris at the counter" }
  - { name: Carmo, area: Warehouse District, at: [29.9454, -90.0693], cuisine: [caribbean, brazilian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 11:00-21:00", why: "Tropical plates, many of them vegan" }
  - { name: Parkway Bakery and Tavern, area: Mid-City, at: [29.9737, -90.0912], cuisine: [sandwiches], price: 1, serves: [lunch], hours: "We-Su 10:00-18:00", kids: great, why: "Dripping po'boys by the bayou" }
  - { name: Angelo Brocato, area: Mid-City, at: [29.9757, -90.0997], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "Tu-Su 10:00-21:00", kids: great, why: "Sicilian lemon ice since 1905" }
  - { name: Jacques-Imo's, area: Uptown, at: [29.9492, -90.1325], cuisine: [creole], price: 3, serves: [dinner], hours: "Mo,We-Sa 17:00-22:00", why: "Alligator cheesecake and a party mood" }
  - { name: Camellia Grill, area: Uptown, at: [29.9438, -90.1338], cuisine: [diner], price: 1, serves: [breakfast, lunch], hours: "08:00-17:00", kids: great, why: "Pecan pie warmed on the griddle" }
  - { name: Bacchanal, area: Marigny, at: [29.9598, -90.0332], cuisine: [mediterranean], price: 2, serves: [dinner, drinks], hours: "16:00-22:00", kids: no, why: "Wine, cheese and a band in the yard" }
  - { name: Stein's Market and Deli, area: Garden District, at: [29.9292, -90.0765], cuisine: [deli], price: 1, serves: [breakfast, lunch], hours: "Tu-Su 09:00-17:00", why: "Gruff service and fine sandwiches" }
dayTrips:
  - { name: River Road, at: [30.0200, -90.7200], by: car, minutes: 65, around: car, how: "Drive west on I-10 and cross at Gramercy, or book a shuttle tour.", about: "Sugar plantations along the levee.",
      sights: [
        { name: Whitney Plantation, is: museum, at: [30.0400, -90.6510], fame: 4, minutes: 120, tags: [history], setting: outdoor, price: 2, hours: "We-Mo 09:30-16:00; Jan 1,Jul 4 off", book: advised, why: "Slavery told by those who endured it", about: "Cabins and walls of names take the place of the usual mansion tour." },
        { name: Oak Alley Plantation, is: landmark, at: [30.0045, -90.7765], fame: 4, minutes: 100, tags: [history, architecture], setting: mixed, price: 3, hours: "09:00-16:45; Jan 1 off", why: "Twenty-eight oaks in two rows", about: "The avenue leads to a columned house of 1839 and rebuilt slave quarters." } ],
      eateries: [ { name: Oak Alley Restaurant, at: [30.0025, -90.7775], cuisine: [cajun], price: 2, serves: [lunch], hours: "11:00-15:00", why: "Gumbo in a cottage on the grounds" } ] }
  - { name: Northshore, at: [30.3200, -89.8500], by: car, minutes: 50, around: car, how: "Take I-10 to Slidell and return over the 38-kilometre Causeway.", about: "Swamp and pine country beyond Lake Pontchartrain.",
      sights: [
        { name: Honey Island Swamp tour, is: boat, at: [30.3020, -89.7080], fame: 4, minutes: 130, tags: [animals, nature], setting: outdoor, price: 3, hours: "08:40-11:05,13:40-16:05", book: required, kids: great, why: "Alligators among the cypress knees", about: "Flat boats nose up the Pearl River's backwaters; the reptiles hide in cold months." },
        { name: Fontainebleau State Park, is: park, at: [30.3370, -90.0370], fame: 2, minutes: 80, tags: [nature, history], setting: outdoor, price: 1, hours: "07:00-19:00", why: "A ruined sugar mill by the lake", about: "Old oaks run down to a small beach and a pier." } ] }
  - { name: Baton Rouge, at: [30.4500, -91.1880], by: car, minutes: 90, around: car, how: "Follow I-10 north-west.", about: "The state capital, upriver.",
      sights: [
        { name: Louisiana State Capitol, is: landmark, at: [30.4571, -91.1874], fame: 3, minutes: 55, tags: [architecture, history], setting: indoor, price: 0, hours: "08:30-16:00", why: "Huey Long's tower, where he was shot", about: "The art deco statehouse is the tallest in the country." },
        { name: Old State Capitol, is: museum, at: [30.4466, -91.1891], fame: 2, minutes: 55, tags: [architecture, history], setting: indoor, price: 0, hours: "Tu-Sa 10:00-15:00", why: "A sham castle with a kaleidoscope dome", about: "Mark Twain thought it should be dynamited." } ] }
