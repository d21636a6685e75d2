name: Paris
aka: [Parigi, Parijs, City of Light]
depth: full
country: FR
region: europe
timeZone: Europe/Paris
at: [48.8560, 2.3440]
categories: [city]
tagline: Great museums and long lunches
expect: >-
  Paris is compact for a capital: most of what you came for lines five kilometres of the Seine, and the walks between
  are half the pleasure. The big sights sell timed tickets weeks ahead, and most museums shut on either Monday or
  Tuesday. Rooms are small and dear, the metro has many stairs, and pickpockets work the queues. Say bonjour on
  entering any shop, and expect many bistros to close in August.
highlights:
  - The Eiffel Tower sparkling on the hour
  - The Louvre, and the Impressionists across the river
  - Notre-Dame, cleaned to pale gold after the fire
  - A market picnic in the Luxembourg Gardens
  - Montmartre's back streets before the crowds
bestMonths: [4, 5, 6, 9, 10]
nights: [4, 6]
climate:
  highC: [7, 9, 13, 16, 20, 23, 26, 25, 21, 16, 11, 8]
  lowC: [3, 3, 5, 8, 11, 14, 16, 16, 13, 10, 6, 4]
  rainDays: [10, 9, 10, 9, 10, 8, 8, 8, 8, 9, 10, 11]
closingDays: Jan 1,Dec 25 off
transport:
  mode: metro
  kmh: 22
  accessMinutes: 12
  advice: >-
    The metro goes everywhere, every few minutes until after midnight. Load tickets onto a Navigo Easy card or your
    phone, one for each person. A single flat fare covers the metro and suburban trains, Versailles and Disneyland
    included, but buses and the airports need their own tickets. Few stations have lifts, so take the bus with a pushchair.
  links:
    - [Bois de Boulogne, Champs-Élysées, metro, 30]
    - [Bois de Boulogne, Champ de Mars, metro, 35]
    - [Bois de Boulogne, Invalides, metro, 40]
    - [Bois de Boulogne, Tuileries, metro, 40]
    - [Bois de Boulogne, Opéra, metro, 40]
    - [Bois de Boulogne, Île de la Cité, metro, 45]
    - [Bois de Boulogne, Saint-Germain, metro, 45]
    - [Bois de Boulogne, Marais, metro, 45]
    - [Bois de Boulogne, Montmartre, metro, 50]
    - [Bois de Boulogne, Montparnasse, metro, 45]
    - [Bois de Boulogne, Latin Quarter, metro, 50]
    - [Bois de Boulogne, Bastille, metro, 50]
    - [Bois de Boulogne, Canal Saint-Martin, metro, 50]
    - [Bois de Boulogne, Belleville, metro, 55]
    - [Bois de Boulogne, La Villette, metro, 60]
    - [Montmartre, Tuileries, metro, 30]
    - [Montmartre, Île de la Cité, metro, 35]
    - [Montmartre, Marais, metro, 35]
    - [Montmartre, Saint-Germain, metro, 35]
    - [Montmartre, Invalides, metro, 35]
    - [Montmartre, Champs-Élysées, metro, 30]
    - [Montmartre, Champ de Mars, metro, 40]
    - [Montmartre, Latin Quarter, metro, 40]
    - [Montmartre, Bastille, metro, 40]
    - [Montmartre, Montparnasse, metro, 40]
    - [Montmartre, Canal Saint-Martin, metro, 30]
    - [Montmartre, Belleville, metro, 35]
    - [Montmartre, La Villette, metro, 35]
    - [Montmartre, Opéra, walk, 20]
    - [Belleville, Canal Saint-Martin, walk, 15]
areas:
  - { name: Marais, aka: [Le Marais, the Marais, Haut Marais, 3rd arrondissement, 4th arrondissement], at: [48.8580, 2.3610], stay: true,
      about: "Mansions and narrow streets shared by the Jewish quarter, gay bars and small shops, lively even on Sundays." }
  - { name: Saint-Germain, aka: [Saint-Germain-des-Prés, St Germain, Odéon, 6th arrondissement], at: [48.8525, 2.3345], stay: true,
      about: "The polished Left Bank of publishers, galleries and famous cafés, a walk from most things." }
  - { name: Latin Quarter, aka: [Quartier Latin, 5th arrondissement], at: [48.8475, 2.3480], stay: true,
      about: "The university hill, with bookshops, old cinemas and cheaper rooms than its neighbours." }
  - { name: Tuileries, aka: [Louvre district, Palais-Royal, Les Halles, 1st arrondissement], at: [48.8625, 2.3360], stay: true,
      about: "The royal centre, from the Louvre's gardens and arcades to the old market streets of Les Halles." }
  - { name: Île de la Cité, aka: [Cité, the islands], at: [48.8545, 2.3485],
      about: "The island where Paris began, with the quieter Île Saint-Louis moored behind it." }
  - { name: Champ de Mars, aka: [Eiffel Tower district, Trocadéro, Chaillot, Gros-Caillou], at: [48.8580, 2.2970],
      about: "The lawns, museums and well-off streets on both banks round the Eiffel Tower." }
  - { name: Invalides, aka: [Faubourg Saint-Germain, 7th arrondissement], at: [48.8575, 2.3170],
      about: "Ministries and embassies behind high gates, between the gold dome and the Musée d'Orsay." }
  - { name: Champs-Élysées, aka: [Étoile, 8th arrondissement], at: [48.8705, 2.3070],
      about: "Grand avenues, exhibition palaces and flagship shops below the Arc de Triomphe." }
  - { name: Opéra, aka: [Grands Boulevards, 9th arrondissement], at: [48.8720, 2.3360], stay: true,
      about: "Haussmann's boulevards, with department stores, glass-roofed arcades and many metro lines." }
  - { name: Montmartre, aka: [Pigalle, Abbesses, 18th arrondissement], at: [48.8860, 2.3390],
      about: "A steep hilltop village of stairways and studios, with the neon of Pigalle at its foot." }
  - { name: Bastille, aka: [Aligre, 11th arrondissement, 12th arrondissement], at: [48.8520, 2.3750],
      about: "The former furniture makers' district, where Parisians now go to eat and drink." }
  - { name: Canal Saint-Martin, aka: [République, Oberkampf, 10th arrondissement], at: [48.8705, 2.3650],
      about: "Iron footbridges, bakeries and wine bars along a working canal." }
  - { name: Belleville, aka: [Ménilmontant, 20th arrondissement], at: [48.8715, 2.3860],
      about: "Hilly, mixed and unpolished eastern Paris, between Père Lachaise and the Buttes-Chaumont." }
  - { name: Montparnasse, aka: [Denfert-Rochereau, 14th arrondissement], at: [48.8395, 2.3270],
      about: "The brasseries of the 1920s painters, and Breton crêperies round the station." }
  - { name: La Villette, aka: [19th arrondissement], at: [48.8930, 2.3890],
      about: "The old slaughterhouses, remade as a canal-side park for science and music." }
  - { name: Bois de Boulogne, aka: [La Muette, Passy, 16th arrondissement], at: [48.8680, 2.2640],
      about: "The wooded western edge of the city, and the quiet streets beside it." }
hubs:
  - { name: Charles de Gaulle Airport, aka: [Roissy, Aéroport Paris-Charles de Gaulle, Paris CDG, Roissy-Charles de Gaulle],
      is: airport, code: CDG, at: [49.0097, 2.5479], by: train, minutes: 60,
      how: "RER B runs to Gare du Nord, Châtelet and Saint-Michel on an airport ticket. Taxis from the official rank charge a fixed fare." }
  - { name: Orly Airport, aka: [Aéroport de Paris-Orly, Paris Orly, Orly],
      is: airport, code: ORY, at: [48.7285, 2.3650], by: metro, minutes: 45,
      how: "Metro line 14 reaches Châtelet in about 25 minutes, on an airport ticket." }
  - { name: Beauvais Airport, aka: [Paris Beauvais, Beauvais-Tillé Airport, Aéroport de Beauvais],
      is: airport, code: BVA, at: [49.4544, 2.1128], by: bus, minutes: 120,
      how: "Shuttle coaches meet the flights and take about an hour and a half to the edge of Paris, where you join the metro." }
  - { name: Gare du Nord, aka: [Paris Nord, Paris Gare du Nord, Eurostar terminal],
      is: station, at: [48.8809, 2.3553], by: metro, minutes: 20,
      how: "Take metro line 4 or RER B. For London, arrive at least 75 minutes early for passport checks." }
  - { name: Gare de Lyon, aka: [Paris Gare de Lyon, Paris Lyon],
      is: station, at: [48.8443, 2.3744], by: metro, minutes: 20,
      how: "Lines 1 and 14 serve the station for Lyon, Provence, Switzerland, Italy and Barcelona." }
  - { name: Gare Montparnasse, aka: [Paris Montparnasse, Montparnasse station],
      is: station, at: [48.8408, 2.3195], by: metro, minutes: 25,
      how: "Take line 4 for trains to Brittany and Bordeaux, and allow ten minutes for the corridors." }
  - { name: Gare de l'Est, aka: [Paris Est, Paris Gare de l'Est],
      is: station, at: [48.8768, 2.3592], by: metro, minutes: 20,
      how: "Lines 4, 5 and 7 serve the station for Reims, Strasbourg and Germany." }
  - { name: Gare Saint-Lazare, aka: [Paris Saint-Lazare, St Lazare],
      is: station, at: [48.8763, 2.3253], by: metro, minutes: 20,
      how: Line 14 is the quickest way to the station for Normandy and Giverny. }
  - { name: Gare d'Austerlitz, aka: [Paris Austerlitz, Austerlitz],
      is: station, at: [48.8421, 2.3654], by: metro, minutes: 20,
      how: Lines 5 and 10 and RER C serve the station for Orléans and the night trains south. }
  - { name: Gare de Bercy, aka: [Paris Bercy, Paris Bercy Bourgogne-Pays d'Auvergne],
      is: station, at: [48.8391, 2.3829], by: metro, minutes: 25,
      how: Take line 14 to Bercy for the slower trains to Burgundy and the Auvergne. }
  - { name: Bercy Seine coach station, aka: [Paris Bercy Seine, Gare routière de Bercy, Bercy bus station],
      is: coach, at: [48.8356, 2.3802], by: metro, minutes: 30,
      how: "Walk across the park to Bercy on line 14. Check your ticket, since coaches also use stops on the ring road." }
dishes:
  - { name: a butter croissant, for: snack, diets: [vegetarian], about: "Best before ten, from a shop marked boulangerie, which must bake its bread on the premises." }
  - { name: steak frites, for: meal, about: "The bistro standard, cooked rarer than you may expect; ask for à point if you want it pink." }
  - { name: onion soup, for: meal, about: "Slow-cooked onions in beef stock, under a lid of bread and melted cheese." }
  - { name: duck confit, for: meal, diets: [gluten-free], about: "A leg preserved in its own fat and crisped, usually with garlic potatoes." }
  - { name: snails in garlic butter, for: meal, about: "Served by the half-dozen with tongs, and with bread for the parsley butter." }
  - { name: a buckwheat galette, for: meal, diets: [vegetarian], about: "A Breton pancake folded round egg and cheese, with ham or without, and a bowl of cider." }
  - { name: a jambon-beurre, for: snack, about: "Half a fresh baguette with cooked ham and cold butter, the city's working lunch." }
  - { name: a Paris-Brest, for: snack, diets: [vegetarian], about: "A wheel of choux pastry filled with praline cream, named after a bicycle race." }
  - { name: macarons, for: snack, diets: [vegetarian, gluten-free], about: Almond meringue shells sandwiched with ganache or fruit. }
  - { name: a kir, for: drink, about: "Dry white wine over blackcurrant liqueur, ordered while you read the menu." }
sights:
  - { name: Eiffel Tower, aka: [Tour Eiffel, the Eiffel, La Tour Eiffel],
      is: landmark, area: Champ de Mars, at: [48.8583, 2.2945], fame: 5, minutes: 150, tags: [views, architecture, history], setting: mixed, price: 3,
      hours: "09:30-23:45; Jun 15-Aug 09:00-00:45; Jul 14 off", best: sunset, kids: great, book: advised, everyDay: true,
      why: All Paris from 276 metres up,
      about: "The wrought-iron tower of the 1889 World's Fair, with lifts to two broad platforms and the summit.",
      tip: "Lift tickets go on sale 60 days ahead. If they have gone, the stairs to the second floor have the shortest queue." }
  - { name: Louvre Museum, aka: [Musée du Louvre, the Louvre, Louvre, Mona Lisa],
      is: museum, area: Tuileries, at: [48.8611, 2.3358], fame: 5, minutes: 195, tags: [art, history, architecture], setting: indoor, price: 3,
      hours: "We-Mo 09:00-18:00; We,Fr 09:00-21:00; May 1 off", best: morning, effort: moderate, book: required,
      why: "The Mona Lisa and 35,000 other works",
      about: "A royal palace filled with art from ancient Egypt to 1850, far too large to see in one visit.",
      tip: Choose two or three departments. Denon has the famous pieces and the crush; Richelieu is nearly empty. }
  - { name: Notre-Dame Cathedral, aka: [Notre-Dame de Paris, Notre-Dame, Cathédrale Notre-Dame de Paris],
      is: church, area: Île de la Cité, at: [48.8530, 2.3499], fame: 5, minutes: 70, tags: [architecture, religion, history], setting: indoor, price: 0,
      hours: "Mo-Fr 07:50-19:00; Th 07:50-22:00; Sa,Su 08:15-19:30", best: morning, book: advised, everyDay: true,
      why: "Gothic stone, bright again after the fire",
      about: "The cathedral begun in 1163, reopened in 2024 with its spire rebuilt and its three rose windows intact.",
      tip: "Entry is free, so ignore anyone selling it. Time slots appear on its website a day or two ahead." }
  - { name: Musée d'Orsay, aka: [Orsay Museum, the Orsay, d'Orsay],
      is: gallery, area: Invalides, at: [48.8600, 2.3266], fame: 5, minutes: 150, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Tu-Su 09:30-18:00; Th 09:30-21:45; May 1,Dec 25 off", book: advised, everyDay: true,
      why: Monet and Van Gogh in a railway station,
      about: "The largest collection of Impressionist painting anywhere, under the glass vault of a 1900 terminus.",
      tip: "Go straight to the fifth floor and work down. Tuesdays are the busiest, because the Louvre is shut." }
  - { name: Sacré-Cœur, aka: [Sacré-Coeur, Basilique du Sacré-Cœur, Sacre Coeur Basilica, Basilica of the Sacred Heart],
      is: church, area: Montmartre, at: [48.8867, 2.3431], fame: 5, minutes: 50, tags: [religion, views, architecture], setting: mixed, price: 0,
      hours: "06:30-22:30", effort: moderate, everyDay: true,
      why: "White domes, with the city at their feet",
      about: "A hilltop basilica with a vast gold mosaic, where prayer has continued day and night since 1885.",
      tip: The funicular costs a metro ticket. Walk past the men offering string bracelets at the foot of the steps. }
  - { name: Arc de Triomphe, aka: [Arc de Triomphe de l'Étoile, the Arc],
      is: landmark, area: Champs-Élysées, at: [48.8738, 2.2950], fame: 5, minutes: 65, tags: [views, history, architecture], setting: mixed, price: 2,
      hours: "10:00-22:30; Tu 11:00-22:30; Apr-Sep We-Mo 10:00-23:00; May 1,May 8,Jul 14,Nov 11 off", best: sunset, effort: moderate, book: advised,
      why: Twelve avenues fan out from the roof,
      about: "Napoleon's victory arch, with the Unknown Soldier's flame beneath it and 284 steps to the top.",
      tip: "Reach it by the underpass from the Champs-Élysées, never across the roundabout." }
  - { name: Sainte-Chapelle, aka: [Holy Chapel, La Sainte-Chapelle, St Chapelle],
      is: church, area: Île de la Cité, at: [48.8554, 2.3450], fame: 4, minutes: 70, tags: [architecture, religion, art], setting: indoor, price: 2,
      hours: "09:00-17:00; Apr-Sep 09:00-19:00; May 1 off", book: required, daylight: true,
      why: Walls made almost wholly of stained glass,
      about: "Louis IX's chapel of 1248, where 1,113 Bible scenes fill windows 15 metres high.",
      tip: "It stands inside the law courts, so the security queue can take half an hour even with a ticket." }
  - { name: Seine river cruise, aka: [Seine cruise, Bateaux Mouches, Vedettes du Pont Neuf, Boat trip, River cruise],
      is: boat, area: Île de la Cité, at: [48.8577, 2.3408], fame: 4, minutes: 75, tags: [views, architecture], setting: mixed, price: 2,
      hours: "10:30-22:30", best: sunset, kids: great, everyDay: true,
      why: "The monuments in an hour, sitting down",
      about: Boats from below the Pont Neuf run to the Eiffel Tower and back round both islands.,
      tip: "Board early for the open deck, and bring an extra layer." }
  - { name: Montmartre village, aka: [Montmartre, Place du Tertre, Butte Montmartre, Abbesses],
      is: quarter, area: Montmartre, at: [48.8865, 2.3395], fame: 4, minutes: 90, tags: [local-life, art, history], setting: outdoor, price: 0,
      hours: "24/7", effort: moderate, daylight: true,
      why: "Stairways, windmills and a vineyard",
      about: "The lanes where Renoir and Picasso worked, still quiet a street away from the portrait sellers of Place du Tertre.",
      tip: "Come up from Lamarck-Caulaincourt by Rue de l'Abreuvoir, and leave by Rue Lepic." }
  - { name: Luxembourg Gardens, aka: [Jardin du Luxembourg, Luxembourg Garden, the Luco],
      is: garden, area: Saint-Germain, at: [48.8466, 2.3370], fame: 4, minutes: 65, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "08:15-16:30; Feb,Oct 08:00-17:30; Mar 07:45-18:00; Apr-Sep 07:30-19:30; May-Aug 15 07:30-21:00", kids: great, best: afternoon, everyDay: true,
      why: Green chairs and toy boats on the pond,
      about: "Marie de' Medici's palace garden, with an orchard, chess tables, a puppet theatre and a large playground." }
  - { name: Marais streets, aka: [Le Marais, the Marais, Rue des Rosiers, Jewish quarter],
      is: quarter, area: Marais, at: [48.8574, 2.3592], fame: 4, minutes: 90, tags: [local-life, shopping, history], setting: outdoor, price: 0,
      hours: "10:00-21:00", best: afternoon, everyDay: true,
      why: The old Paris that Haussmann missed,
      about: "Seventeenth-century mansions, Jewish bakeries and small fashion shops round Rue des Francs-Bourgeois.",
      tip: "Most shops open on Sunday, while many on Rue des Rosiers shut on Saturday." }
  - { name: Musée de l'Orangerie, aka: [Orangerie Museum, the Orangerie, Water Lilies],
      is: gallery, area: Tuileries, at: [48.8638, 2.3227], fame: 4, minutes: 75, tags: [art], setting: indoor, price: 2,
      hours: "We-Mo 09:00-18:00; May 1,Jul 14,Dec 25 off", book: advised, everyDay: true,
      why: "Monet's Water Lilies, all the way round",
      about: "Two oval rooms designed by Monet for eight huge canvases, above a floor of Cézanne, Matisse and Soutine." }
  - { name: Palais Garnier, aka: [Opéra Garnier, Paris Opera, Garnier Opera House, Opera house],
      is: landmark, area: Opéra, at: [48.8720, 2.3317], fame: 4, minutes: 75, tags: [architecture, music, history], setting: indoor, price: 2,
      hours: "10:00-17:00; May 1 off", book: required,
      why: A marble staircase built for being seen,
      about: "The opera house of 1875, with a gilded foyer to rival Versailles and a ceiling by Chagall.",
      tip: "Rehearsals and stage works often close the auditorium, and matinées can close the lot." }
  - { name: Tuileries Garden, aka: [Jardin des Tuileries, the Tuileries, Tuileries Gardens],
      is: garden, area: Tuileries, at: [48.8635, 2.3275], fame: 4, minutes: 40, tags: [nature, art], setting: outdoor, price: 0,
      hours: "07:30-19:30; Apr-Sep 07:00-21:00; Jun-Aug 07:00-23:00", kids: great, everyDay: true,
      why: Le Nôtre's walk from Louvre to Concorde,
      about: "Gravel avenues, two ponds and Maillol bronzes, with a carousel and trampolines on the Rue de Rivoli side." }
  - { name: Latin Quarter lanes, aka: [Latin Quarter, Quartier Latin, Sorbonne, Saint-Michel],
      is: quarter, area: Latin Quarter, at: [48.8510, 2.3460], fame: 4, minutes: 60, tags: [history, local-life, architecture], setting: outdoor, price: 0,
      hours: "24/7",
      why: Eight centuries of students and bookshops,
      about: Medieval streets climbing from Saint-Séverin past the Sorbonne to Saint-Étienne-du-Mont.,
      tip: "Pass through Rue de la Huchette, but eat further up the hill." }
  - { name: Trocadéro, aka: [Place du Trocadéro, Jardins du Trocadéro, Palais de Chaillot],
      is: viewpoint, area: Champ de Mars, at: [48.8621, 2.2885], fame: 4, minutes: 25, tags: [views, architecture], setting: outdoor, price: 0,
      hours: "24/7",
      why: The head-on view of the Eiffel Tower,
      about: "A terrace between the wings of the Palais de Chaillot, above fountains that run down to the Seine." }
  - { name: Les Invalides, aka: [Hôtel des Invalides, Napoleon's Tomb, Musée de l'Armée, Army Museum],
      is: museum, area: Invalides, at: [48.8560, 2.3126], fame: 4, minutes: 120, tags: [history, architecture], setting: indoor, price: 2,
      hours: "10:00-18:00; May 1 off",
      why: Napoleon's tomb under a golden dome,
      about: "Louis XIV's home for old soldiers, now a museum that runs from royal armour to the two world wars." }
  - { name: Avenue des Champs-Élysées, aka: [Champs-Élysées, the Champs],
      is: quarter, area: Champs-Élysées, at: [48.8698, 2.3076], fame: 4, minutes: 45, tags: [shopping, architecture], setting: outdoor, price: 0,
      hours: "24/7",
      why: "France's parade ground, lined with shops",
      about: "Two kilometres of plane trees, with flagship stores on the upper half and gardens on the lower.",
      tip: "Walk it downhill from the Arc, and have your coffee in a side street." }
  - { name: Musée Rodin, aka: [Rodin Museum, the Rodin, Hôtel Biron],
      is: gallery, area: Invalides, at: [48.8553, 2.3158], fame: 3, minutes: 90, tags: [art, nature], setting: mixed, price: 2,
      hours: "Tu-Su 10:00-18:30; May 1 off", daylight: true,
      why: "The Thinker, in a walled rose garden",
      about: "The mansion where Rodin worked, with The Kiss and Camille Claudel indoors and the great bronzes outside." }
  - { name: Panthéon, aka: [Panthéon de Paris, the Pantheon],
      is: landmark, area: Latin Quarter, at: [48.8462, 2.3461], fame: 3, minutes: 60, tags: [history, architecture, science], setting: indoor, price: 2,
      hours: "10:00-18:00; Apr-Sep 10:00-18:30; May 1 off",
      why: "Foucault's pendulum, over Hugo and Curie",
      about: A domed church that the Revolution turned into the burial place of the nation's great. }
  - { name: Place des Vosges, aka: [Square Louis XIII],
      is: square, area: Marais, at: [48.8556, 2.3655], fame: 3, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: Brick arcades round a lawn you may sit on,
      about: "The oldest planned square in Paris, finished in 1612, with 36 matching houses.",
      tip: A door in the south-west corner leads through the garden of the Hôtel de Sully. }
  - { name: Père Lachaise Cemetery, aka: [Cimetière du Père-Lachaise, Père Lachaise],
      is: park, area: Belleville, at: [48.8611, 2.3936], fame: 3, minutes: 105, tags: [history, nature], setting: outdoor, price: 0,
      hours: "09:00-17:30; Mar 16-Nov 5 09:00-18:00", effort: moderate, kids: dull, everyDay: true,
      why: "Chopin, Piaf and Wilde on a wooded hill",
      about: Forty-four hectares of cobbled avenues and leaning tombs under old trees.,
      tip: "Enter from Gambetta to walk downhill, and photograph the map at the gate." }
  - { name: Paris Catacombs, aka: [Catacombes de Paris, Catacombs of Paris, the Catacombs],
      is: landmark, area: Montparnasse, at: [48.8339, 2.3324], fame: 3, minutes: 75, tags: [history, adventure], setting: indoor, price: 3,
      hours: "Tu-Su 09:45-20:30; May 1 off", book: required, effort: moderate, kids: dull,
      why: The bones of six million Parisians,
      about: A mile of quarry tunnels stacked with the contents of the city's old cemeteries.,
      tip: "Tickets are released only a short time ahead. It is 14°C below, with 243 steps and no lift." }
  - { name: Palais-Royal, aka: [Jardin du Palais-Royal, Palais Royal Garden, Colonnes de Buren],
      is: garden, area: Tuileries, at: [48.8645, 2.3375], fame: 3, minutes: 35, tags: [architecture, nature, art], setting: outdoor, price: 0,
      hours: "08:30-20:30; Apr-Sep 08:30-22:30", everyDay: true,
      why: Striped columns and a hidden garden,
      about: "Lime walks and arcades shut away from the traffic, behind a courtyard of Daniel Buren's black and white stumps." }
  - { name: Galeries Lafayette, aka: [Galeries Lafayette Haussmann, Galeries Lafayette rooftop],
      is: shop, area: Opéra, at: [48.8736, 2.3321], fame: 3, minutes: 55, tags: [shopping, architecture, views], setting: indoor, price: 0,
      hours: "Mo-Sa 10:00-20:30; Su 11:00-20:00; May 1 off",
      why: A stained-glass dome and a free rooftop,
      about: A department store of 1912 whose gilded balconies rise to a terrace behind the opera house. }
  - { name: Île Saint-Louis, aka: [Ile St Louis, Saint-Louis island],
      is: quarter, area: Île de la Cité, at: [48.8517, 2.3565], fame: 3, minutes: 40, tags: [architecture, local-life], setting: outdoor, price: 0,
      hours: "24/7", best: afternoon,
      why: "Quiet quays, unchanged since the 1600s",
      about: "One street of small shops, ringed by mansions and by steps down to the water." }
  - { name: Shakespeare and Company, aka: [Shakespeare & Co, Shakespeare and Co bookshop],
      is: shop, area: Latin Quarter, at: [48.8526, 2.3471], fame: 3, minutes: 35, tags: [shopping, history], setting: indoor, price: 0,
      hours: "Mo-Sa 10:00-20:00; Su 12:00-19:00",
      why: The English bookshop where writers sleep,
      about: "A crooked shop facing Notre-Dame, opened in 1951, with a reading room and a piano upstairs." }
  - { name: Covered passages, aka: [Passages couverts, Passage des Panoramas, Galerie Vivienne, Passage Jouffroy],
      is: quarter, area: Opéra, at: [48.8710, 2.3417], fame: 3, minutes: 70, tags: [shopping, architecture, history], setting: indoor, price: 0,
      hours: "Mo-Sa 10:00-20:00",
      why: Glass-roofed arcades of stamps and toys,
      about: "A chain of early nineteenth-century shopping galleries, from Vivienne north through Panoramas and Jouffroy to Verdeau." }
  - { name: Pont Alexandre III, aka: [Alexandre III Bridge, Alexander III Bridge],
      is: landmark, area: Invalides, at: [48.8637, 2.3136], fame: 3, minutes: 20, tags: [architecture, views], setting: outdoor, price: 0,
      hours: "24/7", best: sunset,
      why: Gilded horses over the Seine,
      about: "The showpiece bridge of the 1900 exhibition, lined up between the Grand Palais and the Invalides." }
  - { name: Place de la Concorde, aka: [Concorde, Luxor Obelisk],
      is: square, area: Tuileries, at: [48.8656, 2.3212], fame: 3, minutes: 15, tags: [history, architecture], setting: outdoor, price: 0,
      hours: "24/7",
      why: An obelisk where the guillotine stood,
      about: "The city's largest square, with a 3,300-year-old column from Luxor between two fountains." }
  - { name: Musée Picasso, aka: [Picasso Museum, Musée national Picasso-Paris, Hôtel Salé],
      is: gallery, area: Marais, at: [48.8598, 2.3624], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2,
      hours: "Tu-Su 09:30-18:00; May 1 off", book: advised,
      why: The Picassos that Picasso kept,
      about: "Paintings, sculpture and notebooks given in place of death duties, in a salt-tax collector's mansion." }
  - { name: Musée Carnavalet, aka: [Carnavalet Museum, Museum of the History of Paris],
      is: museum, area: Marais, at: [48.8572, 2.3626], fame: 3, minutes: 100, tags: [history, art], setting: indoor, price: 0,
      hours: "Tu-Su 10:00-18:00; May 1 off",
      why: "The story of Paris, and free",
      about: "Shop signs, relics of the Revolution and Proust's bedroom fill two adjoining mansions." }
  - { name: Musée de Cluny, aka: [Cluny Museum, Musée national du Moyen Âge, Museum of the Middle Ages],
      is: museum, area: Latin Quarter, at: [48.8505, 2.3440], fame: 3, minutes: 85, tags: [art, history], setting: indoor, price: 2,
      hours: "Tu-Su 09:30-18:15; May 1 off",
      why: The Lady and the Unicorn tapestries,
      about: "Medieval gold, glass and sculpture in an abbots' town house built against Roman baths." }
  - { name: Petit Palais, aka: [Musée des Beaux-Arts de la Ville de Paris],
      is: gallery, area: Champs-Élysées, at: [48.8660, 2.3146], fame: 3, minutes: 70, tags: [art, architecture], setting: indoor, price: 0,
      hours: "Tu-Su 10:00-18:00; May 1,Jul 14 off",
      why: Free Courbets round a garden courtyard,
      about: "The city's own art collection, in a mosaic-floored palace of 1900 opposite the Grand Palais." }
  - { name: Notre-Dame towers, aka: [Tours de Notre-Dame, Towers of Notre-Dame],
      is: viewpoint, area: Île de la Cité, at: [48.8531, 2.3490], fame: 3, minutes: 60, tags: [views, architecture], setting: mixed, price: 2,
      hours: "09:00-17:30; Apr-Sep 09:00-23:00; May 1 off", effort: hard, book: required,
      why: "The great bells and the new spire, close up",
      about: A climb of 424 steps through the belfries to the top of the south tower.,
      tip: "Tickets are sold online only, and separately from the cathedral's free slots." }
  - { name: Conciergerie, aka: [La Conciergerie, Palais de la Cité],
      is: palace, area: Île de la Cité, at: [48.8560, 2.3456], fame: 3, minutes: 55, tags: [history, architecture], setting: indoor, price: 2,
      hours: "09:30-18:00; May 1 off",
      why: Marie-Antoinette's last prison,
      about: "The Gothic halls of the first royal palace, where the Revolution held those bound for the guillotine.",
      tip: A joint ticket with Sainte-Chapelle next door is cheaper. }
  - { name: Canal Saint-Martin walk, aka: [Canal Saint-Martin, Canal St Martin, Quai de Valmy],
      is: quarter, area: Canal Saint-Martin, at: [48.8725, 2.3645], fame: 3, minutes: 65, tags: [local-life, shopping], setting: outdoor, price: 0,
      hours: "24/7", best: afternoon,
      why: "Locks, footbridges and quayside picnics",
      about: "The tree-lined stretch north of République, with independent shops on Rue de Marseille and Rue Beaurepaire." }
  - { name: Rue Mouffetard, aka: [Mouffetard market, La Mouffe, Place de la Contrescarpe],
      is: market, area: Latin Quarter, at: [48.8412, 2.3497], fame: 3, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0,
      hours: "Tu-Sa 09:00-13:00,16:00-19:30; Su 09:00-13:00", best: morning,
      why: Cheese and roast chicken on a Roman road,
      about: "A sloping street whose lower end, by Saint-Médard, is all food shops spilling onto the cobbles." }
  - { name: Marché d'Aligre, aka: [Aligre Market, Marché Beauvau],
      is: market, area: Bastille, at: [48.8490, 2.3782], fame: 3, minutes: 55, tags: [food, local-life], setting: mixed, price: 0,
      hours: "Tu-Fr 07:30-13:30; Sa,Su 07:30-14:30", best: morning,
      why: "The loud, cheap market that cooks use",
      about: "A street of fruit sellers, a covered hall of cheesemongers and a square of bric-a-brac." }
  - { name: Jardin des Plantes, aka: [Botanical garden, Paris Botanical Garden],
      is: garden, area: Latin Quarter, at: [48.8440, 2.3596], fame: 3, minutes: 55, tags: [nature, science], setting: outdoor, price: 0,
      hours: "08:00-17:30; Mar,Oct 08:00-18:30; Apr-Sep 07:30-19:30", kids: great, everyDay: true,
      why: Four centuries of labelled flower beds,
      about: "The royal herb garden, now with iron hothouses, an alpine hollow and a spiral maze." }
  - { name: Fondation Louis Vuitton, aka: [Louis Vuitton Foundation, LV Foundation],
      is: gallery, area: Bois de Boulogne, at: [48.8767, 2.2634], fame: 3, minutes: 120, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Mo,We,Th 11:00-20:00; Fr 11:00-21:00; Sa,Su 10:00-20:00; May 1 off", book: advised,
      why: Big art shows under Gehry's glass sails,
      about: "A ship of a building in the Bois de Boulogne, with one or two major exhibitions a year and terraces on its roof.",
      tip: "The galleries close for weeks between shows, so look at the programme first." }
  - { name: Musée Marmottan Monet, aka: [Marmottan Museum, the Marmottan],
      is: gallery, area: Bois de Boulogne, at: [48.8594, 2.2673], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-18:00; Th 10:00-21:00; May 1 off", kids: dull,
      why: The sunrise that named Impressionism,
      about: "A former hunting lodge with the Monets that his son inherited, and rooms of Berthe Morisot." }
  - { name: Musée du Quai Branly, aka: [Quai Branly Museum, Musée du quai Branly - Jacques Chirac],
      is: museum, area: Champ de Mars, at: [48.8609, 2.2977], fame: 3, minutes: 105, tags: [art, history], setting: indoor, price: 2,
      hours: "Tu-Su 10:30-19:00; Th 10:30-22:00; May 1,Dec 25 off", everyDay: true,
      why: Masks and totems from four continents,
      about: "The arts of Africa, Oceania, Asia and the Americas, in a dim Jean Nouvel gallery raised over a wild garden." }
  - { name: Bourse de Commerce, aka: [Pinault Collection, Bourse de Commerce - Pinault Collection],
      is: gallery, area: Tuileries, at: [48.8628, 2.3428], fame: 2, minutes: 80, tags: [art, architecture], setting: indoor, price: 2,
      hours: "We-Mo 11:00-19:00; Fr 11:00-21:00; May 1 off", kids: dull, book: advised,
      why: New art in a domed corn exchange,
      about: "Changing shows from François Pinault's collection, round a concrete cylinder by Tadao Ando." }
  - { name: Musée Jacquemart-André, aka: [Jacquemart-André Museum],
      is: gallery, area: Champs-Élysées, at: [48.8755, 2.3105], fame: 2, minutes: 80, tags: [art, architecture], setting: indoor, price: 2,
      hours: "10:00-18:00", kids: dull, everyDay: true,
      why: Botticelli in a banker's mansion,
      about: "The home of two nineteenth-century collectors, with a double staircase and a Tiepolo over the tea room." }
  - { name: Musée d'Art Moderne, aka: [Musée d'Art Moderne de Paris, Paris Museum of Modern Art, MAM],
      is: gallery, area: Champ de Mars, at: [48.8643, 2.2978], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 0,
      hours: "Tu-Su 10:00-18:00; May 1 off",
      why: Matisse's Dance and a room-sized Dufy,
      about: "The city's twentieth-century collection, free and seldom busy, in a pavilion of the 1937 exhibition." }
  - { name: Musée de Montmartre, aka: [Montmartre Museum, Renoir Gardens],
      is: museum, area: Montmartre, at: [48.8880, 2.3406], fame: 2, minutes: 65, tags: [art, history], setting: mixed, price: 2,
      hours: "10:00-18:00",
      why: Valadon's studio and Renoir's garden,
      about: "Cabaret posters and a shadow theatre in the hill's oldest house, overlooking the vineyard." }
  - { name: Musée Gustave Moreau, aka: [Gustave Moreau Museum, Musée national Gustave Moreau],
      is: gallery, area: Opéra, at: [48.8779, 2.3345], fame: 1, minutes: 55, tags: [art], setting: indoor, price: 1,
      hours: "We-Mo 10:00-18:00; May 1 off", kids: dull,
      why: "A Symbolist's studio, hung to the ceiling",
      about: "The painter arranged his own house as a museum, with a corkscrew stair and thousands of drawings in hinged frames." }
  - { name: Parc des Buttes-Chaumont, aka: [Buttes-Chaumont, Buttes Chaumont Park],
      is: park, area: Belleville, at: [48.8800, 2.3830], fame: 2, minutes: 65, tags: [nature, views, local-life], setting: outdoor, price: 0,
      hours: "07:00-20:00; May-Sep 07:00-22:00", effort: moderate, best: afternoon, everyDay: true,
      why: Cliffs and steep lawns in an old quarry,
      about: "The least formal of the city's parks, made in 1867 round a crag with a little temple on top.",
      tip: The island and parts of the lake shore are fenced off for repairs. }
  - { name: Belleville streets and park, aka: [Parc de Belleville, Belleville, Rue Denoyez],
      is: viewpoint, area: Belleville, at: [48.8716, 2.3850], fame: 2, minutes: 55, tags: [views, local-life, art], setting: outdoor, price: 0,
      hours: "24/7", best: sunset, effort: moderate,
      why: "The whole skyline, and few other visitors",
      about: Chinese grocers and painted walls lead up to a terrace on Rue Piat that faces west over the city. }
  - { name: Coulée Verte, aka: [Promenade Plantée, Coulée verte René-Dumont, Viaduc des Arts],
      is: park, area: Bastille, at: [48.8490, 2.3720], fame: 2, minutes: 55, tags: [nature, architecture], setting: outdoor, price: 0,
      hours: "09:00-17:30; Mar-Oct 09:00-19:00; May-Aug 09:00-21:00", everyDay: true,
      why: A garden along a railway viaduct,
      about: "A planted walkway at third-floor height, which gave New York the idea for the High Line." }
  - { name: Parc Monceau, aka: [Monceau Park],
      is: park, area: Champs-Élysées, at: [48.8794, 2.3090], fame: 2, minutes: 40, tags: [nature, history], setting: outdoor, price: 0,
      hours: "07:00-20:00; May-Aug 07:00-22:00", everyDay: true,
      why: Sham ruins behind gilded gates,
      about: "A duke's pleasure ground with a colonnade, a small pyramid and a carousel, ringed by mansions." }
  - { name: Saint-Germain-des-Prés, aka: [Saint-Germain, Église Saint-Germain-des-Prés, Rue de Buci],
      is: quarter, area: Saint-Germain, at: [48.8540, 2.3345], fame: 3, minutes: 65, tags: [local-life, shopping, history], setting: outdoor, price: 0,
      hours: "24/7",
      why: Galleries and cafés round an old abbey,
      about: "The streets between the painted abbey church and the river, by Place de Furstemberg and the Cour du Commerce." }
  - { name: Saint-Sulpice, aka: [Église Saint-Sulpice, Church of Saint-Sulpice],
      is: church, area: Saint-Germain, at: [48.8510, 2.3348], fame: 2, minutes: 30, tags: [religion, art, music], setting: indoor, price: 0,
      hours: "08:00-19:45", everyDay: true,
      why: Delacroix murals and a mighty organ,
      about: "A church almost the size of Notre-Dame, with mismatched towers and a brass meridian line across its floor." }
  - { name: Le Bon Marché, aka: [La Grande Épicerie, Bon Marché],
      is: shop, area: Saint-Germain, at: [48.8511, 2.3243], fame: 2, minutes: 60, tags: [shopping, food], setting: indoor, price: 0,
      hours: "Mo-Sa 10:00-19:45; Su 11:00-19:45; May 1 off",
      why: The best food hall for edible presents,
      about: "The Left Bank's calm department store, with La Grande Épicerie across the street." }
  - { name: Rue Cler, aka: [Rue Cler market],
      is: market, area: Champ de Mars, at: [48.8566, 2.3064], fame: 2, minutes: 35, tags: [food, local-life], setting: outdoor, price: 0,
      hours: "Tu-Sa 08:30-19:30; Su 08:30-13:00", best: morning,
      why: Picnic supplies near the Eiffel Tower,
      about: "A short pedestrian street of cheesemongers, greengrocers and delicatessens." }
  - { name: Rue Montorgueil, aka: [Montorgueil],
      is: market, area: Tuileries, at: [48.8648, 2.3469], fame: 2, minutes: 40, tags: [food, local-life], setting: outdoor, price: 0,
      hours: "Tu-Sa 09:00-20:00; Su 09:00-13:30",
      why: What is left of the belly of Paris,
      about: "Fishmongers, pastry shops and café terraces on the street by which oysters once reached Les Halles." }
  - { name: Marché des Enfants Rouges, aka: [Enfants Rouges Market],
      is: market, area: Marais, at: [48.8629, 2.3619], fame: 2, minutes: 40, tags: [food, local-life], setting: mixed, price: 0,
      hours: "Tu-Sa 08:30-20:30; Su 08:30-17:00",
      why: The city's oldest covered market,
      about: "A small market of 1615 off Rue de Bretagne, now mostly Moroccan, Japanese and French counters." }
  - { name: Marché Bastille, aka: [Bastille Market, Marché Richard-Lenoir],
      is: market, area: Bastille, at: [48.8560, 2.3705], fame: 2, minutes: 55, tags: [food, local-life], setting: outdoor, price: 0,
      hours: "Th 07:00-13:30; Su 07:00-14:30", best: morning,
      why: "A hundred food stalls, twice a week",
      about: "One of the largest street markets in Paris, running up Boulevard Richard-Lenoir from the July Column." }
  - { name: Saint-Ouen Flea Market, aka: [Marché aux Puces de Saint-Ouen, Les Puces, Clignancourt flea market, Paris flea market],
      is: market, area: Montmartre, at: [48.9025, 2.3425], fame: 3, minutes: 150, tags: [shopping, local-life], setting: mixed, price: 0,
      hours: "Sa,Su 10:00-18:00; Mo 11:00-17:00", kids: dull,
      why: A dozen markets of antiques and oddments,
      about: "A small town of dealers beyond the ring road, from Vernaison's alleys of trinkets to Paul Bert's furniture.",
      tip: Arrive by Garibaldi on line 13 to miss the stalls of fakes at Porte de Clignancourt. }
  - { name: Grand Mosque of Paris, aka: [Grande Mosquée de Paris, Paris Mosque, Great Mosque of Paris],
      is: mosque, area: Latin Quarter, at: [48.8420, 2.3551], fame: 2, minutes: 45, tags: [religion, architecture], setting: mixed, price: 1,
      hours: "Sa-Th 09:00-18:00",
      why: "Tiled courtyards, then mint tea",
      about: "A mosque of 1926 built to honour Muslim soldiers, with a sunken garden and a tea room on the corner." }
  - { name: Gallery of Evolution, aka: [Grande Galerie de l'Évolution, Natural History Museum, Muséum national d'Histoire naturelle],
      is: museum, area: Latin Quarter, at: [48.8421, 2.3562], fame: 2, minutes: 90, tags: [science, animals], setting: indoor, price: 2,
      hours: "We-Mo 10:00-18:00; May 1 off", kids: great,
      why: "A parade of animals, led by an elephant",
      about: "Thousands of specimens in an iron hall of 1889, under a glass roof that stages thunderstorms." }
  - { name: Ménagerie, aka: [Ménagerie du Jardin des Plantes, Jardin des Plantes zoo],
      is: zoo, area: Latin Quarter, at: [48.8455, 2.3597], fame: 1, minutes: 90, tags: [animals, nature], setting: outdoor, price: 2,
      hours: "10:00-17:00; Apr-Oct 10:00-18:00", kids: great, everyDay: true,
      why: Red pandas in a zoo from 1794,
      about: "A small zoo of mostly small animals, with thatched shelters and distances that suit short legs." }
  - { name: Cité des Sciences, aka: [Cité des Sciences et de l'Industrie, Cité des Enfants, City of Science and Industry],
      is: museum, area: La Villette, at: [48.8956, 2.3880], fame: 2, minutes: 180, tags: [science], setting: indoor, price: 2,
      hours: "Tu-Sa 10:00-18:00; Su 10:00-19:00; May 1 off", kids: great, book: advised,
      why: Hands-on science and a real submarine,
      about: A very large science museum with a planetarium and separate play-and-learn halls for young children.,
      tip: The Cité des Enfants runs in timed sessions with their own tickets. }
  - { name: Jardin d'Acclimatation, aka: [Acclimatation Garden],
      is: theme-park, area: Bois de Boulogne, at: [48.8780, 2.2660], fame: 2, minutes: 180, tags: [adventure, animals, nature], setting: outdoor, price: 3,
      hours: "Mo-Fr 11:00-18:00; We,Sa,Su 10:00-18:00", kids: great, daylight: true, everyDay: true,
      why: "Gentle rides, a farm and splash fountains",
      about: "A children's park since 1860, with about forty rides that are best for ages three to ten." }
  - { name: Musée des Arts et Métiers, aka: [Arts et Métiers, Museum of Arts and Crafts],
      is: museum, area: Marais, at: [48.8660, 2.3554], fame: 2, minutes: 95, tags: [science, history], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-18:00; Fr 10:00-21:00; May 1 off", kids: great,
      why: Early aeroplanes hung in a priory church,
      about: "The national store of inventions, from Pascal's calculator to the plane in which Blériot crossed the Channel." }
  - { name: Aquarium de Paris, aka: [Paris Aquarium, Cinéaqua],
      is: aquarium, area: Champ de Mars, at: [48.8622, 2.2910], fame: 1, minutes: 80, tags: [animals, science], setting: indoor, price: 3,
      hours: "10:00-19:00; Jul 14 off", kids: great, everyDay: true,
      why: Sharks and jellyfish under the Trocadéro,
      about: An underground aquarium with a pool where children can stroke the carp. }
  - { name: Musée Grévin, aka: [Grévin Wax Museum, Grévin],
      is: museum, area: Opéra, at: [48.8718, 2.3422], fame: 1, minutes: 85, tags: [history], setting: indoor, price: 3,
      hours: "10:00-18:00", kids: great, book: advised, everyDay: true,
      why: Waxworks and a hall of mirrors from 1900,
      about: "Footballers, singers and kings in wax, in gilded rooms off the Passage Jouffroy." }
  - { name: Musée de la Magie, aka: [Museum of Magic, Magic Museum],
      is: museum, area: Marais, at: [48.8533, 2.3614], fame: 1, minutes: 70, tags: [history, science], setting: indoor, price: 2,
      hours: "We,Sa,Su 14:00-19:00", kids: great,
      why: Automata and a live conjuror in a cellar,
      about: "Vaults full of trick boxes, distorting mirrors and mechanical figures to set going." }
  - { name: Parc de la Villette, aka: [La Villette, Villette park],
      is: park, area: La Villette, at: [48.8925, 2.3905], fame: 2, minutes: 60, tags: [nature, architecture, local-life], setting: outdoor, price: 0,
      hours: "06:00-01:00", kids: great, everyDay: true,
      why: Red follies and a dragon slide,
      about: "The largest park within the city, crossed by a canal and dotted with themed playgrounds." }
  - { name: Musée de la Musique, aka: [Museum of Music, Philharmonie de Paris, Cité de la Musique],
      is: museum, area: La Villette, at: [48.8897, 2.3938], fame: 1, minutes: 85, tags: [music, history], setting: indoor, price: 2,
      hours: "Tu-Fr 12:00-18:00; Sa,Su 10:00-18:00; May 1 off",
      why: Chopin's piano and Django's guitar,
      about: "A thousand instruments beside the Philharmonie, which play in your headphones as you pass." }
  - { name: Atelier des Lumières, aka: [Workshop of Lights],
      is: gallery, area: Bastille, at: [48.8616, 2.3809], fame: 2, minutes: 65, tags: [art, music], setting: indoor, price: 2,
      hours: "10:00-18:00", kids: great, book: advised,
      why: Pictures projected all over an old foundry,
      about: "A walk-through show of moving images and music, with separate programmes for children." }
  - { name: Eiffel Tower lights, aka: [Eiffel Tower at night, Eiffel Tower sparkle, Champ de Mars at night],
      is: viewpoint, area: Champ de Mars, at: [48.8560, 2.2980], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 0,
      hours: "18:00-23:15; Mar,Oct 20:00-23:15; Apr,Sep 21:00-23:15; May-Aug 22:00-23:15; May 20-Jul 22:30-23:15", best: evening, kids: great, everyDay: true,
      why: "Five minutes of sparkle, on the hour",
      about: "From the lawns of the Champ de Mars, the floodlit tower glitters with 20,000 bulbs each hour after dark." }
  - { name: Moulin Rouge, aka: [Bal du Moulin Rouge, Moulin Rouge show, Cabaret],
      is: show, area: Montmartre, at: [48.8841, 2.3323], fame: 3, minutes: 135, tags: [nightlife, music], setting: indoor, price: 4,
      hours: "20:45-23:00,23:15-01:30", best: evening, kids: no, book: required, everyDay: true,
      why: "The cancan, under the red windmill",
      about: "A revue of feathers, acrobats and sixty dancers, some topless, at the cabaret that Toulouse-Lautrec drew.",
      tip: "Shows start at 21:00 and about 23:30. Shorts and sportswear are turned away." }
  - { name: Caveau de la Huchette, aka: [Le Caveau de la Huchette],
      is: nightlife, area: Latin Quarter, at: [48.8528, 2.3462], fame: 3, minutes: 105, tags: [music, nightlife], setting: indoor, price: 2,
      hours: "21:00-02:00", best: evening, kids: no,
      why: Swing dancing in a stone cellar,
      about: "A jazz club since the 1940s, with a live band every night and dancers of all ages.",
      tip: "There are no bookings, so join the queue before the doors open." }
  - { name: Duc des Lombards, aka: [Le Duc des Lombards, Rue des Lombards jazz clubs],
      is: show, area: Tuileries, at: [48.8597, 2.3486], fame: 2, minutes: 80, tags: [music, nightlife], setting: indoor, price: 3,
      hours: "Mo-Sa 19:30-20:50,22:00-23:20; Aug off", best: evening, kids: dull, book: advised,
      why: "Serious jazz, a few feet from the band",
      about: "The best known of three clubs on one street, usually with sets at 19:30 and 22:00." }
  - { name: Au Lapin Agile, aka: [Lapin Agile],
      is: show, area: Montmartre, at: [48.8886, 2.3400], fame: 2, minutes: 120, tags: [music, history, nightlife], setting: indoor, price: 3,
      hours: "Tu,Th-Sa 21:00-01:00", best: evening, kids: dull, book: advised,
      why: "Old French songs, with everyone joining in",
      about: "The cottage cabaret where Picasso drank, still run without microphones and entirely in French." }
  - { name: Rue Oberkampf bars, aka: [Oberkampf, Rue Oberkampf],
      is: nightlife, area: Canal Saint-Martin, at: [48.8658, 2.3775], fame: 2, minutes: 90, tags: [nightlife, local-life, music], setting: indoor, price: 2,
      hours: "18:00-02:00", best: evening, kids: no,
      why: Where young Parisians go for a drink,
      about: "A long street of bars and small music venues, thickest round Café Charbon and Rue Saint-Maur." }
  - { name: Harry's New York Bar, aka: [Harry's Bar],
      is: nightlife, area: Opéra, at: [48.8692, 2.3322], fame: 2, minutes: 60, tags: [nightlife, history], setting: indoor, price: 2,
      hours: "Mo-Sa 12:00-01:00; Su 17:00-01:00", best: evening, kids: no,
      why: The bar that claims the Bloody Mary,
      about: "A mahogany bar shipped from Manhattan in 1911, with college pennants upstairs and a piano below." }
  - { name: Rue de Lappe, aka: [Bastille bars, Balajo],
      is: nightlife, area: Bastille, at: [48.8540, 2.3725], fame: 1, minutes: 80, tags: [nightlife, music], setting: indoor, price: 2,
      hours: "18:00-02:00", best: evening, kids: no,
      why: A cobbled lane of bars and dance halls,
      about: "Once the home of accordion balls, now a rowdy strip on which the Balajo of 1936 survives." }
  - { name: Seine quays by night, aka: [Pont des Arts, Banks of the Seine, Seine walk, Pont Neuf],
      is: quarter, area: Saint-Germain, at: [48.8583, 2.3375], fame: 3, minutes: 45, tags: [views, architecture], setting: outdoor, price: 0,
      hours: "24/7", best: evening,
      why: Floodlit bridges from the water's edge,
      about: "A walk from the Pont des Arts past the Pont Neuf towards Notre-Dame, on quays closed to cars." }
  - { name: Crazy Horse, aka: [Le Crazy Horse, Crazy Horse Paris],
      is: show, area: Champs-Élysées, at: [48.8658, 2.3014], fame: 1, minutes: 105, tags: [nightlife, music], setting: indoor, price: 4,
      hours: "19:30-00:30", best: evening, kids: no, book: required,
      why: "Nude cabaret, dressed in light",
      about: A small red-velvet theatre whose tightly drilled revue has run since 1951. }
eateries:
  - { name: Bouillon Chartier, aka: [Chartier], area: Opéra, at: [48.8719, 2.3431], cuisine: [french], price: 1,
      serves: [lunch, dinner], hours: "11:30-24:00", kids: great,
      why: Cheap classics in a dining hall from 1896,
      tip: "There are no bookings, but the queue moves fast." }
  - { name: Le Grand Café Capucines, area: Opéra, at: [48.8708, 2.3339], cuisine: [french, brasserie], price: 3,
      serves: [breakfast, lunch, dinner], hours: "08:00-24:00",
      why: An all-day brasserie by the opera house }
  - { name: Higuma, area: Tuileries, at: [48.8667, 2.3358], cuisine: [japanese, noodles], price: 1,
      serves: [lunch, dinner], hours: "11:30-22:00",
      why: Quick ramen and gyoza on Rue Sainte-Anne }
  - { name: Le Fumoir, area: Tuileries, at: [48.8605, 2.3408], cuisine: [french], price: 3,
      serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "11:00-01:00",
      why: A library dining room behind the Louvre }
  - { name: Au Pied de Cochon, area: Tuileries, at: [48.8634, 2.3437], cuisine: [french, brasserie], price: 3,
      serves: [lunch, dinner], hours: "08:00-05:00",
      why: Onion soup for market porters since 1947 }
  - { name: Le Soufflé, area: Tuileries, at: [48.8665, 2.3260], cuisine: [french], price: 3,
      serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-16:00,19:00-22:00", book: advised,
      why: A soufflé for each of three courses }
  - { name: Noglu, area: Invalides, at: [48.8555, 2.3230], cuisine: [french, bakery], price: 2,
      serves: [breakfast, lunch, snack], diets: [gluten-free, vegetarian], hours: "Mo-Sa 09:00-18:00",
      why: "Quiches and cakes, all without gluten" }
  - { name: L'As du Fallafel, aka: [L'As du Falafel], area: Marais, at: [48.8574, 2.3591], cuisine: [middle-eastern, falafel], price: 1,
      serves: [lunch, dinner], diets: [vegetarian, vegan, kosher], hours: "Su-Th 11:00-23:00; Fr 11:00-15:00", kids: great,
      why: Overstuffed falafel with fried aubergine }
  - { name: Breizh Café, area: Marais, at: [48.8606, 2.3618], cuisine: [french, creperie], price: 2,
      serves: [lunch, dinner], diets: [vegetarian, gluten-free], hours: "10:00-23:00", kids: great, book: advised,
      why: Buckwheat galettes and farm ciders }
  - { name: Chez Janou, area: Marais, at: [48.8567, 2.3672], cuisine: [french, provencal], price: 2,
      serves: [lunch, dinner], hours: "12:00-15:00,19:00-23:30", book: advised,
      why: "Pastis, and chocolate mousse by the ladle" }
  - { name: Le Potager du Marais, area: Marais, at: [48.8537, 2.3618], cuisine: [vegan, french], price: 2,
      serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "We-Su 12:00-15:00,19:00-22:30", book: advised,
      why: "Bourguignon and crème brûlée, made vegan" }
  - { name: Bofinger, aka: [Brasserie Bofinger], area: Bastille, at: [48.8539, 2.3680], cuisine: [french, brasserie], price: 3,
      serves: [lunch, dinner], hours: "12:00-15:00,18:30-23:30",
      why: Choucroute and oysters under a glass dome }
  - { name: Bistrot Paul Bert, aka: [Le Bistrot Paul Bert], area: Bastille, at: [48.8522, 2.3849], cuisine: [french, bistro], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,19:30-23:00; Aug off", book: advised,
      why: Pepper steak and a huge Paris-Brest }
  - { name: Septime, area: Bastille, at: [48.8536, 2.3807], cuisine: [french, fine-dining], price: 4,
      serves: [lunch, dinner], hours: "Mo-Fr 12:15-14:30,19:30-23:00; Aug off", book: required, kids: no,
      why: A tasting menu without the starch,
      tip: Tables are released three weeks ahead and go within minutes. }
  - { name: Le Train Bleu, area: Bastille, at: [48.8449, 2.3735], cuisine: [french, brasserie], price: 4,
      serves: [lunch, dinner], hours: "11:15-14:30,19:00-22:30", book: advised,
      why: A station buffet painted like a palace }
  - { name: Brasserie de l'Isle Saint-Louis, area: Île de la Cité, at: [48.8530, 2.3537], cuisine: [french, brasserie], price: 2,
      serves: [lunch, dinner], hours: "Th-Tu 12:00-22:30",
      why: Alsatian plates facing Notre-Dame's apse }
  - { name: Les Deux Palais, aka: [Brasserie Les Deux Palais], area: Île de la Cité, at: [48.8552, 2.3459], cuisine: [french, brasserie], price: 2,
      serves: [breakfast, lunch], hours: "07:00-21:00",
      why: The lawyers' café opposite Sainte-Chapelle }
  - { name: Le Grenier de Notre-Dame, area: Latin Quarter, at: [48.8519, 2.3487], cuisine: [vegetarian], price: 2,
      serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-15:00,18:30-22:30",
      why: Meat-free cassoulet since 1978 }
  - { name: Le Coupe-Chou, area: Latin Quarter, at: [48.8485, 2.3463], cuisine: [french], price: 3,
      serves: [dinner], hours: "19:00-22:30", book: advised,
      why: Bourguignon by the fire in old stone rooms }
  - { name: La Mosquée, aka: [Restaurant de la Mosquée de Paris, Aux Portes de l'Orient], area: Latin Quarter, at: [48.8415, 2.3558], cuisine: [north-african], price: 2,
      serves: [lunch, dinner, snack], diets: [halal, vegetarian], hours: "11:30-23:00",
      why: Couscous and tagines beside the mosque }
  - { name: Polidor, aka: [Crémerie-Restaurant Polidor], area: Saint-Germain, at: [48.8497, 2.3403], cuisine: [french, bistro], price: 2,
      serves: [lunch, dinner], hours: "12:00-15:00,19:00-23:00",
      why: Shared tables and blanquette since 1845 }
  - { name: Le Comptoir du Relais, area: Saint-Germain, at: [48.8520, 2.3388], cuisine: [french, bistro], price: 3,
      serves: [lunch, dinner], hours: "12:00-23:00",
      why: Rich south-western cooking at the Odéon }
  - { name: Le Relais de l'Entrecôte, area: Saint-Germain, at: [48.8546, 2.3328], cuisine: [french, steak], price: 2,
      serves: [lunch, dinner], hours: "12:00-14:30,18:45-23:00", kids: great,
      why: "One dish, steak and chips, served twice",
      tip: "It takes no bookings, so arrive a quarter of an hour before it opens." }
  - { name: Le Procope, aka: [Café Procope], area: Saint-Germain, at: [48.8530, 2.3388], cuisine: [french], price: 3,
      serves: [lunch, dinner], hours: "12:00-24:00",
      why: Coq au vin where Voltaire took his coffee }
  - { name: La Fontaine de Mars, area: Champ de Mars, at: [48.8584, 2.3026], cuisine: [french, bistro], price: 3,
      serves: [lunch, dinner], hours: "12:00-15:00,19:00-23:00", book: advised,
      why: Cassoulet and duck on checked tablecloths }
  - { name: Café du Marché, area: Champ de Mars, at: [48.8566, 2.3066], cuisine: [french, bistro], price: 2,
      serves: [lunch, dinner], hours: "Mo-Sa 08:00-23:00; Su 08:00-16:00",
      why: Fair-priced confit on a Rue Cler terrace }
  - { name: Chez L'Ami Jean, aka: [L'Ami Jean], area: Invalides, at: [48.8606, 2.3061], cuisine: [french, basque], price: 4,
      serves: [lunch, dinner], hours: "Tu-Fr 12:00-14:00,19:00-23:00; Aug off", book: advised, kids: dull,
      why: Hearty Basque food and famous rice pudding }
  - { name: Café Varenne, aka: [Le Café Varenne], area: Invalides, at: [48.8541, 2.3237], cuisine: [french, bistro], price: 2,
      serves: [breakfast, lunch, dinner], hours: "Mo-Sa 07:30-22:30; Aug 1-Aug 21 off",
      why: "A proper corner café, for the daily special" }
  - { name: Les Antiquaires, area: Invalides, at: [48.8588, 2.3289], cuisine: [french, bistro], price: 2,
      serves: [lunch, dinner], hours: "08:00-24:00",
      why: All-day bistro food near the Orsay }
  - { name: Le Relais de l'Entrecôte Marbeuf, area: Champs-Élysées, at: [48.8680, 2.3033], cuisine: [french, steak], price: 2,
      serves: [lunch, dinner], hours: "12:00-14:30,19:00-23:00",
      why: "Steak in green sauce, just off the Champs" }
  - { name: Le Hide, area: Champs-Élysées, at: [48.8765, 2.2935], cuisine: [french, bistro], price: 3,
      serves: [dinner], hours: "Mo-Sa 18:00-22:30", book: advised,
      why: A Japanese chef's French bistro by the Arc }
  - { name: Fouquet's, aka: [Le Fouquet's], area: Champs-Élysées, at: [48.8714, 2.3013], cuisine: [french, brasserie], price: 4,
      serves: [lunch, dinner], hours: "08:00-23:30", book: advised,
      why: The film stars' red-awninged brasserie }
  - { name: Bouillon Pigalle, area: Montmartre, at: [48.8826, 2.3374], cuisine: [french], price: 1,
      serves: [lunch, dinner], hours: "12:00-24:00", kids: great,
      why: Egg mayonnaise and bourguignon for little }
  - { name: Le Moulin de la Galette, area: Montmartre, at: [48.8874, 2.3371], cuisine: [french], price: 3,
      serves: [lunch, dinner], hours: "12:00-22:30", book: advised,
      why: French standards beneath a real windmill }
  - { name: Le Relais Gascon, area: Montmartre, at: [48.8843, 2.3395], cuisine: [french], price: 2,
      serves: [lunch, dinner], hours: "11:00-23:30",
      why: Huge salads heaped with garlic potatoes }
  - { name: Bouillon Julien, aka: [Julien], area: Canal Saint-Martin, at: [48.8708, 2.3534], cuisine: [french], price: 1,
      serves: [lunch, dinner], hours: "11:45-24:00",
      why: Art Nouveau splendour at canteen prices }
  - { name: Hôtel du Nord, area: Canal Saint-Martin, at: [48.8735, 2.3642], cuisine: [french, bistro], price: 2,
      serves: [lunch, dinner], hours: "12:00-15:00,19:00-23:00",
      why: The canal-side bistro of the 1938 film }
  - { name: Krishna Bhavan, area: Canal Saint-Martin, at: [48.8827, 2.3607], cuisine: [indian, vegetarian], price: 1,
      serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-22:30",
      why: Dosas and thalis in the Tamil quarter }
  - { name: Le Baratin, area: Belleville, at: [48.8732, 2.3826], cuisine: [french, bistro], price: 3,
      serves: [dinner], hours: "Tu-Sa 19:30-23:00; Aug off", book: advised, kids: dull,
      why: The home cooking that chefs cross town for }
  - { name: Lao Siam, area: Belleville, at: [48.8735, 2.3805], cuisine: [thai, lao], price: 2,
      serves: [lunch, dinner], hours: "12:00-14:30,19:00-22:30",
      why: Lao and Thai dishes from one family }
  - { name: La Coupole, area: Montparnasse, at: [48.8423, 2.3279], cuisine: [french, brasserie], price: 3,
      serves: [lunch, dinner], hours: "08:00-24:00",
      why: Shellfish in an Art Deco hall of 1927 }
  - { name: Crêperie de Josselin, aka: [La Crêperie de Josselin], area: Montparnasse, at: [48.8417, 2.3254], cuisine: [french, creperie], price: 1,
      serves: [lunch, dinner], diets: [vegetarian], hours: "We-Su 11:30-22:30; Aug off", kids: great,
      why: Buttery double crêpes on the Breton street }
  - { name: Au Bœuf Couronné, aka: [Au Boeuf Couronné], area: La Villette, at: [48.8883, 2.3912], cuisine: [french, steak], price: 3,
      serves: [lunch, dinner], hours: "12:00-15:00,19:00-23:00",
      why: The last of the meat traders' steak houses }
  - { name: La Rotonde de la Muette, area: Bois de Boulogne, at: [48.8583, 2.2735], cuisine: [french, brasserie], price: 3,
      serves: [breakfast, lunch, dinner], hours: "07:30-23:30",
      why: An all-day brasserie near the Marmottan }
  - { name: Berthillon, area: Île de la Cité, at: [48.8517, 2.3567], cuisine: [ice-cream], price: 1,
      serves: [snack], diets: [vegetarian], hours: "We-Su 10:00-20:00; Jul 25-Aug off", kids: great,
      why: Wild strawberry sorbet on the island }
  - { name: Angelina, area: Tuileries, at: [48.8651, 2.3284], cuisine: [cafe, patisserie], price: 3,
      serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-19:00", kids: great,
      why: Hot chocolate thick enough for a spoon }
  - { name: Stohrer, area: Tuileries, at: [48.8653, 2.3469], cuisine: [patisserie], price: 1,
      serves: [snack], diets: [vegetarian], hours: "08:00-20:00",
      why: Rum babas from the oldest pastry shop }
  - { name: Café de Flore, aka: [the Flore], area: Saint-Germain, at: [48.8541, 2.3326], cuisine: [cafe], price: 3,
      serves: [breakfast, snack, drinks], diets: [vegetarian], hours: "07:30-01:30",
      why: "Sartre's café, where you pay for the seat" }
  - { name: Du Pain et des Idées, area: Canal Saint-Martin, at: [48.8712, 2.3629], cuisine: [bakery], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Fr 07:15-19:30; Aug off",
      why: Pistachio pastry snails in an 1875 bakery }
  - { name: Carette, area: Champ de Mars, at: [48.8637, 2.2872], cuisine: [cafe, patisserie], price: 3,
      serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:30-23:00",
      why: Macarons and tea on the Trocadéro }
  - { name: Ladurée, aka: [Ladurée Champs-Élysées], area: Champs-Élysées, at: [48.8708, 2.3031], cuisine: [patisserie, cafe], price: 3,
      serves: [breakfast, snack], diets: [vegetarian], hours: "08:30-21:00",
      why: Macarons in a pale green tea room }
  - { name: Le Baron Rouge, area: Bastille, at: [48.8495, 2.3774], cuisine: [wine-bar], price: 1,
      serves: [drinks], hours: "Mo 17:00-22:00; Tu-Fr 10:00-14:00,17:00-22:00; Sa 10:00-22:00; Su 10:00-16:00", kids: dull,
      why: Wine from the barrel beside the market }
  - { name: Chez Prune, area: Canal Saint-Martin, at: [48.8716, 2.3645], cuisine: [cafe, bar], price: 2,
      serves: [lunch, drinks], hours: "10:00-01:00",
      why: The canal's favourite corner terrace }
  - { name: La Palette, area: Saint-Germain, at: [48.8554, 2.3368], cuisine: [cafe, bar], price: 2,
      serves: [drinks], hours: "08:00-02:00", kids: dull,
      why: A glass of wine among the art dealers }
dayTrips:
  - name: Versailles
    at: [48.8049, 2.1260]
    by: train
    minutes: 60
    around: bus
    how: "Take RER C to Versailles Château Rive Gauche, about 40 minutes from Saint-Michel, and walk ten minutes to the gates."
    about: Louis XIV's palace and a park so large that it fills a day; everything indoors is shut on Mondays.
    sights:
      - { name: Palace of Versailles, aka: [Château de Versailles, Versailles Palace, Hall of Mirrors],
          is: palace, at: [48.8048, 2.1204], fame: 5, minutes: 150, tags: [history, architecture, art], setting: indoor, price: 3,
          hours: "Tu-Su 09:00-17:30; Apr-Oct Tu-Su 09:00-18:30; May 1 off", best: morning, effort: moderate, book: required,
          why: The Sun King's Hall of Mirrors,
          about: "The state rooms, chapel and royal bedchambers from which France was ruled until 1789.",
          tip: "Book the first slot, on the Passport ticket that covers the whole estate. Tuesdays and weekends are the most crowded." }
      - { name: Gardens of Versailles, aka: [Jardins de Versailles, Versailles gardens],
          is: garden, at: [48.8058, 2.1160], fame: 4, minutes: 90, tags: [nature, history], setting: outdoor, price: 2,
          hours: "08:00-18:00; Apr-Oct 08:00-19:00", effort: moderate,
          why: Fountains and groves out to the horizon,
          about: "Le Nôtre's terraces and hedged rooms, leading down to a canal with rowing boats.",
          tip: The fountains play on set days from April to October. In winter the gardens are free. }
      - { name: Trianon and the Queen's Hamlet, aka: [Petit Trianon, Grand Trianon, Hameau de la Reine, Marie-Antoinette's Estate],
          is: palace, at: [48.8157, 2.1097], fame: 3, minutes: 105, tags: [history, architecture, nature], setting: mixed, price: 2,
          hours: "Tu-Su 12:00-17:30; Apr-Oct Tu-Su 12:00-18:30; May 1 off", best: afternoon, kids: great, effort: moderate, daylight: true,
          why: Marie-Antoinette's pretend village,
          about: "Two small palaces built to escape the court, and a thatched hamlet with a working farm." }
      - { name: Notre-Dame Market, aka: [Marché Notre-Dame],
          is: market, at: [48.8066, 2.1322], fame: 2, minutes: 35, tags: [food, local-life], setting: mixed, price: 0,
          hours: "Tu-Sa 07:30-19:00; Su 07:30-14:00", best: morning,
          why: The place to buy a picnic for the park,
          about: "Four food halls round a square that fills with stalls on Tuesday, Friday and Sunday mornings." }
    eateries:
      - { name: La Flottille, at: [48.8098, 2.1038], cuisine: [french, brasserie], price: 2,
          serves: [lunch], hours: "11:30-16:30",
          why: A 1900s pavilion beside the Grand Canal }
      - { name: Ore, aka: [Ore Ducasse], at: [48.8037, 2.1220], cuisine: [french], price: 3,
          serves: [breakfast, lunch], hours: "Tu-Su 09:00-17:30", book: advised,
          why: Alain Ducasse's café inside the palace }
  - name: Giverny
    aka: [Vernon, Monet's garden]
    at: [49.0760, 1.5320]
    by: train
    minutes: 100
    around: bus
    how: "Trains from Saint-Lazare reach Vernon-Giverny in about 50 minutes, and a shuttle bus meets them in season."
    about: "The Normandy village where Monet gardened and painted for 43 years, open from April to the start of November."
    sights:
      - { name: Monet's House and Gardens, aka: [Fondation Claude Monet, Maison de Claude Monet, Monet's house, Fondation Monet in Giverny],
          is: garden, at: [49.0754, 1.5337], fame: 4, minutes: 135, tags: [art, nature], setting: mixed, price: 2,
          hours: "Apr-Nov 1 10:00-18:00", best: morning, book: required,
          why: The real lily pond and Japanese bridge,
          about: "The painter's pink house, with its yellow dining room, and the two gardens that he made in order to paint them.",
          tip: "Go to the pond first. Wisteria flowers in May, and the lilies from late June." }
      - { name: Museum of Impressionisms, aka: [Musée des impressionnismes Giverny],
          is: gallery, at: [49.0765, 1.5313], fame: 2, minutes: 60, tags: [art, nature], setting: indoor, price: 2,
          hours: "Apr-Nov 1 10:00-18:00", kids: dull,
          why: Monet's circle and those who followed,
          about: "A low modern gallery with changing exhibitions, and a garden planted by colour." }
      - { name: Giverny village, aka: [Église Sainte-Radegonde, Monet's grave],
          is: quarter, at: [49.0775, 1.5250], fame: 2, minutes: 50, tags: [history, local-life], setting: outdoor, price: 0,
          hours: "Apr-Nov 1 09:00-19:00", daylight: true,
          why: One flowery street to Monet's grave,
          about: Rue Claude Monet passes studios and cottage gardens on the way to the church where the family is buried. }
    eateries:
      - { name: Ancien Hôtel Baudy, aka: [Restaurant Baudy], at: [49.0769, 1.5283], cuisine: [french], price: 2,
          serves: [lunch], hours: "Apr-Nov 1 Tu-Su 11:30-17:00", book: advised,
          why: "The painters' inn, with a rose garden" }
  - name: Disneyland Paris
    aka: [Disneyland, Euro Disney, Marne-la-Vallée]
    at: [48.8706, 2.7797]
    by: train
    minutes: 60
    around: bus
    how: "RER A runs from Châtelet to Marne-la-Vallée-Chessy, at the park gates, in about 45 minutes."
    about: "Disney's European resort, where the castle park alone takes a whole day."
    sights:
      - { name: Disneyland Park, aka: [Parc Disneyland, Disney, Disney park],
          is: theme-park, at: [48.8722, 2.7758], fame: 3, minutes: 420, tags: [adventure], setting: mixed, price: 4,
          hours: "09:30-21:00", kids: great, effort: moderate, book: required, everyDay: true,
          why: "The pink castle, pirates and a parade",
          about: "Five themed lands, with most rides for small children in Fantasyland and a dragon asleep under the castle.",
          tip: Tickets are dated and are not sold at the gate. The official app shows each ride's queue. }
  - name: Fontainebleau
    at: [48.4040, 2.7010]
    by: train
    minutes: 80
    around: bus
    how: "Take line R from Gare de Lyon to Fontainebleau-Avon, about 40 minutes, and then the local bus to the château."
    about: "A palace used by French rulers for seven centuries, in a great forest, with a fraction of the crowds of Versailles."
    sights:
      - { name: Château de Fontainebleau, aka: [Palace of Fontainebleau, Fontainebleau Palace],
          is: palace, at: [48.4021, 2.6995], fame: 4, minutes: 140, tags: [history, architecture, art], setting: indoor, price: 2,
          hours: "We-Mo 09:30-17:00; Apr-Sep We-Mo 09:30-18:00; May 1 off", best: morning,
          why: Napoleon's throne and a Renaissance gallery,
          about: "The most fully furnished of the royal palaces, entered beneath the horseshoe stair where Napoleon took leave of his guard." }
      - { name: Fontainebleau gardens, aka: [Grand Parterre, Jardins de Fontainebleau],
          is: garden, at: [48.4010, 2.7040], fame: 3, minutes: 70, tags: [nature, history], setting: outdoor, price: 0,
          hours: "09:00-17:00; Mar-Oct 09:00-18:00; May-Sep 09:00-19:00",
          why: A carp pond and an enormous parterre,
          about: "Formal beds by Le Nôtre, an English garden and a canal more than a kilometre long." }
      - { name: Fontainebleau Forest, aka: [Forêt de Fontainebleau, Mont Ussy],
          is: hike, at: [48.4180, 2.7020], fame: 2, minutes: 90, tags: [nature, adventure], setting: outdoor, price: 0,
          hours: "24/7", effort: moderate, kids: great,
          why: Sandstone boulders among oaks and pines,
          about: "Blue-marked paths laid out in the 1840s wind through the rocks of Mont Ussy, just north of the town." }
  - name: Chartres
    at: [48.4470, 1.4870]
    by: train
    minutes: 100
    around: bus
    how: Trains leave Montparnasse about hourly and take 60 to 75 minutes. The cathedral is ten minutes' walk from the station.
    about: "A small town above the wheat fields, with the best-preserved Gothic cathedral in France."
    sights:
      - { name: Chartres Cathedral, aka: [Cathédrale Notre-Dame de Chartres],
          is: church, at: [48.4478, 1.4878], fame: 4, minutes: 110, tags: [religion, architecture, art], setting: indoor, price: 0,
          hours: "08:30-19:30", everyDay: true, daylight: true,
          why: "Medieval blue glass, nearly all original",
          about: "A cathedral raised in about thirty years after 1194, with some 170 windows and a labyrinth in its floor.",
          tip: Bring binoculars. The labyrinth is cleared of chairs on most Fridays from Lent to October. }
      - { name: Chartres old town, aka: [Basse ville de Chartres],
          is: quarter, at: [48.4450, 1.4930], fame: 3, minutes: 70, tags: [history, architecture], setting: outdoor, price: 0,
          hours: "24/7", effort: moderate, daylight: true,
          why: Wash-houses and humped bridges on the Eure,
          about: Stepped lanes drop from the bishop's garden to half-timbered houses by the river. }
      - { name: Stained Glass Centre, aka: [Centre international du Vitrail],
          is: museum, at: [48.4487, 1.4868], fame: 2, minutes: 45, tags: [art, history], setting: indoor, price: 1,
          hours: "14:15-17:30", kids: dull,
          why: Old windows at eye level,
          about: "Renaissance panels and an account of how glass is made, in a thirteenth-century tithe barn." }
      - { name: Maison Picassiette, aka: [Picassiette House],
          is: landmark, at: [48.4420, 1.5070], fame: 2, minutes: 45, tags: [art], setting: mixed, price: 1,
          hours: "Mar 15-Nov 15 We-Sa 10:00-12:30,14:00-18:00; Mar 15-Nov 15 Su 14:00-18:00",
          why: A cottage covered in broken crockery,
          about: "A cemetery sweeper spent decades setting mosaic over his walls, garden, bed and stove." }
    eateries:
      - { name: Café Serpente, aka: [Le Café Serpente], at: [48.4472, 1.4882], cuisine: [french, bistro], price: 2,
          serves: [lunch, dinner], hours: "11:30-22:00",
          why: Bistro dishes facing the south porch }
